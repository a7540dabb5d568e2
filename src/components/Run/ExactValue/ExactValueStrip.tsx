import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { colours } from '../../../constants/colours';
import { card, space, TOUCH_TARGET } from '../../../constants/layout';
import { typography } from '../../../constants/typography';
import { plainDecimal } from '../../../core/numbers';
import type { Item, ItemOf } from '../../../core/panel/itemSchema';
import type { Panel } from '../../../core/panel/schema';
import { useControlAction } from '../../../hooks/useControl';
import { HEADER_TEXT_SCALE } from '../../common/HeaderParts';
import { IconButton } from '../../common/IconButton';
import { Tap, type TapProps } from '../../common/Tap';
import { Input } from '../../form/Input';
import { NUMBER_KEYBOARD } from '../../form/NumberField';
import { useExactValue } from './useExactValue';

function TextButton(tap: TapProps) {
  return (
    <Tap {...tap} style={styles.textButton}>
      <Text maxFontSizeMultiplier={HEADER_TEXT_SCALE} style={styles.buttonText}>
        {tap.label}
      </Text>
    </Tap>
  );
}

function StopButton({ itemId }: { itemId: string }) {
  const press = useControlAction(itemId, false);
  return (
    <Tap label="Stop" onPress={() => press()} style={styles.stopTarget}>
      <Text maxFontSizeMultiplier={HEADER_TEXT_SCALE} style={[styles.buttonText, styles.stop]}>
        Stop
      </Text>
    </Tap>
  );
}

interface Props {
  panel: Panel;
  slider: ItemOf<'slider'>;
  /** A Stop button that can't be reached while the strip is open. The strip stands in for it. */
  coveredStop: Item | undefined;
  onClose: () => void;
}

/** Sets a slider one step at a time, or to a typed number. */
export function ExactValueStrip({ panel, slider, coveredStop, onClose }: Props) {
  const { sendId, min, max, step } = slider.props;
  const exact = useExactValue(panel, slider);
  const name = slider.label.trim().replace(/\s+/g, ' ') || sendId;
  const range = `${plainDecimal(min)} to ${plainDecimal(max)}, in steps of ${plainDecimal(step)}`;
  const round = { color: colours.action, style: styles.round };
  // Without a gesture of its own, Android would pass a touch on the strip to the control under it.
  const [absorbTouches] = useState(() => Gesture.Manual());
  return (
    <GestureDetector gesture={absorbTouches}>
      <View testID="exact-value" role="group" aria-label={`Set ${name}`} style={styles.strip}>
        <View style={styles.caption}>
          <Text numberOfLines={1} maxFontSizeMultiplier={HEADER_TEXT_SCALE} style={styles.name}>
            {name}
          </Text>
          <Text
            role={exact.problem ? 'alert' : undefined}
            maxFontSizeMultiplier={HEADER_TEXT_SCALE}
            style={[styles.note, exact.problem !== undefined && styles.problem]}
          >
            {exact.problem ?? exact.note ?? range}
          </Text>
        </View>
        <View style={styles.row}>
          <IconButton {...round} icon="minus" label="Decrease" onPress={() => exact.step(-1)} />
          <View style={styles.field}>
            <Input
              label="Exact value"
              invalid={exact.problem !== undefined}
              wide
              keyboardType={NUMBER_KEYBOARD}
              returnKeyType="send"
              disableFullscreenUI
              selectTextOnFocus
              maxLength={32}
              maxFontSizeMultiplier={HEADER_TEXT_SCALE}
              value={exact.text}
              onChangeText={exact.type}
              onSubmitEditing={exact.send}
            />
          </View>
          <IconButton {...round} icon="plus" label="Increase" onPress={() => exact.step(1)} />
          <IconButton
            icon="send"
            label="Send"
            color={exact.typing ? colours.onDark : colours.action}
            style={[styles.send, exact.typing && styles.ready]}
            onPress={exact.send}
          />
          <IconButton icon="close" label="Close" color={colours.muted} onPress={onClose} />
        </View>
        <View style={styles.row}>
          <TextButton
            label="Make this the start value"
            disabled={exact.atStart}
            onPress={exact.makeStartValue}
          />
          <TextButton label="Send all values" onPress={exact.sendAll} />
          {coveredStop && <StopButton itemId={coveredStop.id} />}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: {
    ...card,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colours.action,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.28)',
  },
  caption: { flexDirection: 'row', gap: 6, padding: 6 },
  name: { ...typography.caption, maxWidth: '35%', fontWeight: '700', color: colours.text },
  note: { ...typography.caption, flex: 1 },
  problem: { color: colours.danger },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  round: { backgroundColor: colours.actionTint },
  send: { marginLeft: space.xs },
  ready: { backgroundColor: colours.action },
  field: { flex: 1, marginHorizontal: space.xs },
  textButton: { flexShrink: 1, height: TOUCH_TARGET, paddingHorizontal: 6, borderRadius: 8 },
  stopTarget: { height: TOUCH_TARGET, borderRadius: 8 },
  stop: {
    overflow: 'hidden',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: 8,
    color: colours.onDark,
    backgroundColor: colours.danger,
  },
  buttonText: { fontSize: 14, fontWeight: '600', textAlign: 'center', color: colours.action },
});
