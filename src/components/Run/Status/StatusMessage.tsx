import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { type Tint, tints } from '../../../constants/colours';
import { space, STATUS_HEIGHT } from '../../../constants/layout';
import { Tap } from '../../common/Tap';

/** The line's height is fixed, so large text grows only this much. A tap shows the text in full. */
const TEXT_SCALE = 1.15;

interface Props {
  tint: Tint;
  icon: ReactNode;
  lead?: string;
  text?: string;
  /** Says what a tap leads to. */
  action?: string;
  onPress: () => void;
}

/** One message in Run's status line. */
export function StatusMessage({ tint, icon, lead, text, action, onPress }: Props) {
  const { color, backgroundColor } = tints[tint];
  return (
    <Tap
      label={action ?? 'Show the whole message'}
      value={[lead, text].join(' ')}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.message, { backgroundColor }]}>
        <View style={styles.icon}>{icon}</View>
        <Text numberOfLines={2} maxFontSizeMultiplier={TEXT_SCALE} style={[styles.text, { color }]}>
          {lead !== undefined && <Text style={styles.strong}>{lead} </Text>}
          {text}
        </Text>
        {action !== undefined && (
          <Text maxFontSizeMultiplier={TEXT_SCALE} style={[styles.action, { color }]}>
            {action}
          </Text>
        )}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: {
    width: 260,
    flexGrow: 1,
    flexShrink: 1,
    height: STATUS_HEIGHT,
    alignItems: 'stretch',
    borderRadius: 10,
  },
  message: {
    height: STATUS_HEIGHT - space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 10,
    borderRadius: 10,
  },
  icon: { width: 18, height: 18 },
  text: { flex: 1, fontSize: 13, lineHeight: 15 },
  strong: { fontWeight: '700' },
  action: { fontSize: 13, fontWeight: '700', textDecorationLine: 'underline' },
});
