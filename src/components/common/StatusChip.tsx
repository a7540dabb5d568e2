import type { ComponentProps } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colours, logColours, type Tint, tints } from '../../constants/colours';
import { space } from '../../constants/layout';
import { HEADER_TEXT_SCALE } from './HeaderParts';
import { Icon, type IconName } from './Icon';

interface OptionalIconProps extends ComponentProps<typeof Icon> {
  size: number;
  flexShrink: number;
}

/** An icon that gives up its room to the text. When it doesn't fit, it wraps out of sight. */
function OptionalIcon({ flexShrink, ...icon }: OptionalIconProps) {
  const height = icon.size + 2;
  return (
    <View style={[styles.optional, { flexShrink, width: icon.size + 2, height }]}>
      <View style={[styles.spacer, { height }]} />
      <Icon {...icon} />
    </View>
  );
}

interface Props {
  tint: Tint;
  icon: IconName;
  text: string;
  small?: boolean;
  /** Adds an arrow, which says that tapping the chip opens something. */
  opens?: boolean;
  /** Adds a dot, which says that there is something new behind the chip. */
  marked?: boolean;
  testID?: string;
}

export function StatusChip({ tint, icon, text, small, opens, marked, testID }: Props) {
  const { color, backgroundColor } = tints[tint];
  const size = small ? 14 : 18;
  return (
    <View style={[styles.chip, small && styles.smallChip, { backgroundColor }]}>
      <OptionalIcon name={icon} size={size} color={color} flexShrink={1000} />
      <Text
        testID={testID}
        numberOfLines={1}
        maxFontSizeMultiplier={HEADER_TEXT_SCALE}
        style={[styles.text, small && styles.smallText, { color }]}
      >
        {text}
      </Text>
      {opens ? (
        <OptionalIcon name="chevron-down" size={size} color={color} flexShrink={1} />
      ) : (
        <View style={styles.end} />
      )}
      {marked && <View testID="state-mark" style={styles.mark} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderRadius: 15,
  },
  smallChip: { minHeight: 22, paddingHorizontal: space.xs },
  optional: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', overflow: 'hidden' },
  spacer: { width: 1 },
  end: { width: 3 },
  text: { maxWidth: '100%', flexShrink: 0, paddingHorizontal: 3, fontSize: 14, fontWeight: '500' },
  smallText: { paddingHorizontal: 1, fontSize: 12 },
  mark: {
    position: 'absolute',
    top: -5,
    right: -7,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colours.header,
    backgroundColor: logColours.remark,
  },
});
