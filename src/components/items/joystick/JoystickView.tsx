import { use, useCallback, useMemo } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { CanvasScaleContext } from '../../../context/CanvasScaleContext';
import { clamp, normalize } from '../../../core/numbers';
import { type Point, withinUnitCircle } from '../../../core/panel/geometry';
import { deflectedValue } from '../../../core/protocol/values';
import { useFinger } from '../../../hooks/useFinger';
import { SETTLE, useSteering } from '../../../hooks/useSteering';
import { inkOn, readableOnCard } from '../../common/contrast';
import type { ItemViewProps } from '../definition';
import { describeAxes, Dial, layOutDial } from '../parts/Dial';
import { squareIn } from '../parts/layout';
import { SteeredCard } from '../parts/SteeredCard';
import { Thumb } from '../parts/Thumb';
import { TouchArea } from '../parts/TouchArea';

const THUMB_SHARE = 0.42;
/** How far from the centre, as a share of the dial's width, an axis reaches its end. */
const TRAVEL_SHARE = 0.33;

export function JoystickView({ item, mode }: ItemViewProps<'joystick'>) {
  const { props } = item;
  const layout = layOutDial(item);
  const { dial } = layout;
  const width = dial.w * use(CanvasScaleContext);

  const position = useSharedValue<Point>({ x: 0, y: 0 });
  const placeThumb = useCallback(
    (values: number[]) => {
      const [x = 0, y = 0] = values.map((value) => normalize(props, value) * 2 - 1);
      position.set(withTiming({ ...withinUnitCircle({ x, y }) }, SETTLE));
    },
    [position, props],
  );
  const { begin, move, end, shown, nudge } = useSteering(item, mode === 'run', placeThumb);
  const valuesAt = useCallback(
    (...leans: number[]) => leans.map((lean) => deflectedValue(props, lean)),
    [props],
  );

  const track = useMemo(() => {
    const send = (x: number, y: number) => move(valuesAt(x, y));
    return (from: Point, moved: Point | null) => {
      'worklet';
      // Each axis is clamped alone, so that full speed and full turn can be had together.
      const x = clamp(((from.x + (moved?.x ?? 0)) / width - 0.5) / TRAVEL_SHARE, -1, 1);
      const y = clamp((0.5 - (from.y + (moved?.y ?? 0)) / width) / TRAVEL_SHARE, -1, 1);
      position.set(withinUnitCircle({ x, y }));
      scheduleOnRN(send, x, y);
    };
  }, [move, valuesAt, width, position]);
  const { gesture, origin } = useFinger({ begin, end, track });

  const push = (label: string, x: number, y: number) => ({
    label,
    run: () => nudge(valuesAt(x, y)),
  });
  const outline = readableOnCard(props.color);

  return (
    <SteeredCard
      item={item}
      mode={mode}
      layout={layout}
      shown={shown}
      describe={describeAxes}
      actions={{
        increment: push('Push up', 0, 0.5),
        decrement: push('Push down', 0, -0.5),
        left: push('Push left', -0.5, 0),
        right: push('Push right', 0.5, 0),
        centre: push('Centre', 0, 0),
      }}
    >
      <Dial rect={dial} color={outline} />
      <Thumb
        rect={squareIn(dial, THUMB_SHARE)}
        position={position}
        travel={dial.w * TRAVEL_SHARE}
        finger={origin}
      >
        <Circle r={50} fill={outline} fillOpacity={0.16} />
        <Circle r={40} fill={props.color} />
        <Circle
          r={24}
          fill="none"
          stroke={inkOn(props.color)}
          strokeOpacity={0.4}
          strokeWidth={2.5}
        />
      </Thumb>
      <TouchArea rect={dial} mode={mode} gesture={gesture} />
    </SteeredCard>
  );
}
