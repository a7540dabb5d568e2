import { type PropsWithChildren, useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { space, TOUCH_TARGET } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { Icon } from '../common/Icon';

interface Props {
  /** An option inside differs from its default, so the heading starts open. */
  inUse: boolean;
}

/** The collapsed heading at the foot of a form. Its children are sections. */
export function MoreOptions({ inUse, children }: PropsWithChildren<Props>) {
  const [open, setOpen] = useState(inUse);
  return (
    <>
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
      {open && children}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  pressed: { opacity: 0.6 },
  title: { ...typography.heading, flex: 1 },
});
