import { type PropsWithChildren, use, useCallback, useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { space, TOUCH_TARGET } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { Icon } from '../common/Icon';
import { HasProblemsContext, RevealContext } from './invalidFields';

interface Props {
  /** An option inside differs from its default, so the heading starts open. */
  inUse: boolean;
}

/** The collapsed heading at the foot of a form. Its children are sections. */
export function MoreOptions({ inUse, children }: PropsWithChildren<Props>) {
  const [open, setOpen] = useState(inUse);
  const [wanted, setWanted] = useState<{ row: View; done: () => void } | null>(null);
  const revealInForm = use(RevealContext);
  // While the form has a problem, folded rows are mounted but hidden, so that they can report it.
  const mounted = use(HasProblemsContext) || open;

  const reveal = useCallback((row: View, done: () => void) => {
    setOpen(true);
    setWanted({ row, done });
  }, []);
  useEffect(() => {
    if (!wanted) return;
    // The form can't scroll to the row until the unfolded rows are on the screen.
    const frame = requestAnimationFrame(() => revealInForm(wanted.row, wanted.done));
    return () => cancelAnimationFrame(frame);
  }, [wanted, revealInForm]);

  return (
    <View>
      <Pressable
        role="button"
        aria-label="More options"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={({ pressed }) => [styles.heading, pressed && styles.pressed]}
      >
        <Icon name="tune" size={22} />
        <Text style={styles.title}>More options</Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Pressable>
      {mounted && (
        <View style={[styles.sections, !open && styles.folded]}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  pressed: { opacity: 0.6 },
  title: { ...typography.heading, flex: 1 },
  sections: { gap: space.lg, paddingTop: space.sm },
  folded: { display: 'none' },
});
