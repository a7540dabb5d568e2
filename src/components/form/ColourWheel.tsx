import { useRef } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import Picker, {
  BrightnessSlider,
  Panel3,
  type RenderThumbProps,
  useColorPickerContext,
} from 'reanimated-color-picker';

import { colours } from '../../constants/colours';
import { ownLayer, space, TOUCH_TARGET } from '../../constants/layout';
import { typography } from '../../constants/typography';

const WHEEL_SIZE = 176;
const FULL_BRIGHTNESS = 100;
/** The thumb follows every move. The item's preview is rendered at most this often. */
const PREVIEW_INTERVAL_MS = 50;

/** A ring that shows the colour under it, so that a move draws nothing anew. */
function Thumb({ positionStyle, width, height }: RenderThumbProps) {
  return <Animated.View style={[positionStyle as ViewStyle, styles.thumb, { width, height }]} />;
}

function WheelAndBrightness() {
  const { brightnessValue, onGestureChange, onGestureEnd } = useColorPickerContext();
  // The library reports no end when the system cancels a touch.
  const untilLifted = () =>
    Gesture.Pan().onFinalize(() => {
      'worklet';
      onGestureEnd();
    });
  // The wheel shows its colours at full brightness, so a touch gives the colour under the finger.
  const brighten = untilLifted().onBegin(({ x, y }) => {
    'worklet';
    const radius = WHEEL_SIZE / 2;
    if (Math.hypot(x - radius, y - radius) > radius) return;
    brightnessValue.set(FULL_BRIGHTNESS);
    onGestureChange();
  });
  return (
    <>
      <View style={styles.part}>
        <View testID="colour-wheel">
          <Panel3 gestures={[brighten]} style={styles.wheel} />
        </View>
        <Text aria-hidden style={typography.caption}>
          Colour
        </Text>
      </View>
      <View style={styles.part}>
        <BrightnessSlider
          vertical
          reverse
          adaptSpectrum
          accessibilityLabel="Brightness"
          gestures={[untilLifted()]}
          style={styles.brightness}
        />
        <Text aria-hidden style={typography.caption}>
          Brightness
        </Text>
      </View>
    </>
  );
}

interface Props {
  colour: string;
  /** A finger is moving. */
  onPreview: (colour: string) => void;
  /** The finger has lifted. */
  onPick: (colour: string) => void;
}

export function ColourWheel({ colour, onPreview, onPick }: Props) {
  /** The colour under a finger that is still down. */
  const touched = useRef<string | null>(null);
  const previewTimer = useRef<ReturnType<typeof setTimeout>>(null);
  const preview = (hex: string) => {
    touched.current = hex.slice(0, 7).toUpperCase();
    previewTimer.current ??= setTimeout(() => {
      previewTimer.current = null;
      if (touched.current !== null) onPreview(touched.current);
    }, PREVIEW_INTERVAL_MS);
  };
  const pick = () => {
    if (touched.current !== null) onPick(touched.current);
    touched.current = null;
  };

  return (
    <Picker
      value={colour}
      thumbSize={32}
      sliderThickness={TOUCH_TARGET}
      boundedThumb
      renderThumb={Thumb}
      enableColorAnnouncements={false}
      onChange={({ hex }) => {
        'worklet';
        scheduleOnRN(preview, hex);
      }}
      onComplete={() => {
        'worklet';
        scheduleOnRN(pick);
      }}
      style={styles.picker}
    >
      <WheelAndBrightness />
    </Picker>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    paddingVertical: space.md,
  },
  part: { alignItems: 'center', gap: space.xs },
  wheel: { width: WHEEL_SIZE, height: WHEEL_SIZE },
  thumb: {
    ...ownLayer,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 4,
    borderColor: colours.card,
    boxShadow: '0 0 0 1px rgba(0, 0, 0, 0.45), inset 0 0 0 1px rgba(0, 0, 0, 0.25)',
  },
  brightness: { ...ownLayer, height: WHEEL_SIZE, borderRadius: 16 },
});
