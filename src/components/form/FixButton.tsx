import { Pressable, StyleSheet, Text } from 'react-native';

import { tints } from '../../constants/colours';
import { space, TOUCH_TARGET } from '../../constants/layout';
import { typography } from '../../constants/typography';
import type { Observable } from '../../core/Observable';
import { useObservable } from '../../hooks/useObservable';
import { Icon } from '../common/Icon';
import type { InvalidField } from './invalidFields';

interface Props {
  fields: Observable<InvalidField[]>;
  problems: number;
  /** A pill in the sheet's bar, in place of a strip along its foot. */
  inBar: boolean;
}

/** Names the field that blocks Save, and goes to it. */
export function FixButton({ fields, problems, inBar }: Props) {
  const [first] = useObservable(fields);
  const others = problems > 1 ? ` and ${problems - 1} more` : '';
  const label = `Fix ${first?.label ?? 'one field'}${others}`;
  const { color } = tints.error;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => first?.show()}
      style={({ pressed }) => [styles.button, inBar && styles.pill, pressed && styles.pressed]}
    >
      <Icon name="alert-circle-outline" size={20} color={color} />
      <Text numberOfLines={2} style={styles.text}>
        {label}
      </Text>
      <Icon name="chevron-right" color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: tints.error.backgroundColor,
  },
  pill: { maxWidth: '40%', paddingRight: space.sm, borderRadius: TOUCH_TARGET / 2 },
  pressed: { opacity: 0.6 },
  text: {
    ...typography.hint,
    flexGrow: 1,
    flexShrink: 1,
    fontWeight: '600',
    color: tints.error.color,
  },
});
