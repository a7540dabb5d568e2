import type { PropsWithChildren } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { type Tint, tints } from '../../constants/colours';
import { RADIUS, space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { HEADER_TEXT_SCALE } from './HeaderParts';
import { Icon, type IconName } from './Icon';

interface Props {
  tint: Tint;
  icon: IconName;
  lead?: string;
  text: string;
  /** A strip goes from edge to edge. It doesn't scroll, so its text grows only a little. */
  strip?: boolean;
}

/** A tinted message. Its children are buttons, which go under the text if they don't fit beside it. */
export function Notice({ tint, icon, lead, text, strip, children }: PropsWithChildren<Props>) {
  const { color, backgroundColor } = tints[tint];
  return (
    <View aria-live="polite" style={[styles.notice, !strip && styles.box, { backgroundColor }]}>
      <View style={[styles.message, Boolean(children) && styles.besideButtons]}>
        <Icon name={icon} size={20} color={color} />
        <Text
          maxFontSizeMultiplier={strip ? HEADER_TEXT_SCALE : undefined}
          style={[styles.text, { color }]}
        >
          {lead !== undefined && <Text style={styles.lead}>{lead} </Text>}
          {text}
        </Text>
      </View>
      {children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  box: {
    rowGap: space.xs,
    borderRadius: RADIUS,
    paddingHorizontal: space.md,
    paddingVertical: space.md,
  },
  message: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  besideButtons: { maxWidth: 580 },
  buttons: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  text: { ...typography.hint, flexShrink: 1 },
  lead: { fontWeight: '700' },
});
