import { StyleSheet, Text, View } from 'react-native';

import { type Tint, tints } from '../../constants/colours';
import { space } from '../../constants/layout';
import { HEADER_TEXT_SCALE } from './HeaderParts';
import { Icon, type IconName } from './Icon';

interface Props {
  tint: Tint;
  icon: IconName;
  text: string;
  small?: boolean;
  testID?: string;
}

export function StatusChip({ tint, icon, text, small, testID }: Props) {
  const { color, backgroundColor } = tints[tint];
  return (
    <View style={[styles.chip, small && styles.smallChip, { backgroundColor }]}>
      <Icon name={icon} size={small ? 14 : 18} color={color} />
      <Text
        testID={testID}
        numberOfLines={1}
        maxFontSizeMultiplier={HEADER_TEXT_SCALE}
        style={[styles.text, small && styles.smallText, { color }]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    height: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: 10,
    paddingRight: space.md,
    borderRadius: 15,
  },
  smallChip: { height: 22, gap: 2, paddingLeft: 6, paddingRight: space.sm },
  text: { flexShrink: 1, fontSize: 14, fontWeight: '500' },
  smallText: { fontSize: 12 },
});
