import { use, useCallback, useMemo } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { colours } from '../../../constants/colours';
import { CanvasScaleContext } from '../../../context/CanvasScaleContext';
import { compileLabel } from '../../../core/expression';
import { clamp, normalize, valueAt } from '../../../core/numbers';
import type { Point } from '../../../core/panel/geometry';
import { steppedValue } from '../../../core/protocol/values';
import { useFinger } from '../../../hooks/useFinger';
import { SETTLE, useSteering } from '../../../hooks/useSteering';
import type { ItemViewProps } from '../definition';
import { barIn, layOutCaption, widest } from '../parts/layout';
import { SteeredCard } from '../parts/SteeredCard';
import { Thumb } from '../parts/Thumb';
import { TouchArea } from '../parts/TouchArea';
import { Rail } from './Rail';

/** A finger that wanders less than this, in dp, has only tapped. */
const TAP_SLOP = 4;
const THUMB_SIZE = 40;

function along(vertical: boolean, share: number): Point {
  'worklet';
  return vertical ? { x: 0, y: share } : { x: share, y: 0 };
}

export function SliderView({ item, mode }: ItemViewProps<'slider'>) {
  const { props, w, h } = item;
  const { vertical, trackColor, thumbColor } = props;
  const show = useMemo(() => compileLabel(props.labelExpr), [props.labelExpr]);
  const samples = [0, 0.137, 0.873, 1].map((share) =>
    Number(steppedValue(props, valueAt(props, share))),
  );
  const layout = layOutCaption(item, widest(samples.map(show)), item.textSize);
  const { body } = layout;
  const side = Math.min(
    THUMB_SIZE,
    vertical ? body.w : body.h + 8,
    (vertical ? body.h : body.w) / 2,
  );
  const lane = barIn(body, vertical, side);
  const travel = (vertical ? body.h : body.w) - side;
  const length = travel * use(CanvasScaleContext);

  const position = useSharedValue(along(vertical, normalize(props, props.value)));
  /** The thumb's share of the range when the drag began, or null while it is only a tap. */
  const dragStart = useSharedValue<number | null>(null);
  const placeThumb = useCallback(
    ([value = 0]: number[]) =>
      position.set(withTiming({ ...along(props.vertical, normalize(props, value)) }, SETTLE)),
    [position, props],
  );
  const { begin, move, end, shown, nudge } = useSteering(item, mode === 'run', placeThumb);

  const track = useMemo(() => {
    const send = (share: number) => move([steppedValue(props, valueAt(props, share))]);
    return (_origin: Point, moved: Point | null) => {
      'worklet';
      if (!moved) return dragStart.set(null);
      const distance = vertical ? -moved.y : moved.x;
      if (dragStart.get() === null && Math.abs(distance) < TAP_SLOP) return;
      const start = dragStart.get() ?? position.get()[vertical ? 'y' : 'x'];
      const share = clamp(start + distance / length, 0, 1);
      dragStart.set(start);
      position.set(along(vertical, share));
      scheduleOnRN(send, share);
    };
  }, [move, props, vertical, length, position, dragStart]);
  const { gesture, origin } = useFinger({ begin, end, track });

  const stride = Math.max(props.step, (props.max - props.min) / 20);
  const stepBy = (change: number) => () =>
    nudge([steppedValue(props, Number(shown.get()[0]) + change)]);

  return (
    <SteeredCard
      item={item}
      mode={mode}
      layout={layout}
      shown={shown}
      describe={([value]) => show(Number(value))}
      actions={{
        increment: { label: 'Increase', run: stepBy(stride) },
        decrement: { label: 'Decrease', run: stepBy(-stride) },
      }}
    >
      <TouchArea rect={{ x: 0, y: 0, w, h }} mode={mode} gesture={gesture}>
        <Rail
          props={props}
          within={body}
          travel={travel}
          thickness={side * 0.3}
          position={position}
        />
        <Thumb
          rect={{ x: lane.x, y: lane.y + lane.h - side, w: side, h: side }}
          position={position}
          travel={travel}
          finger={origin}
        >
          <Circle r={44.5} fill={colours.shade} fillOpacity={0.16} />
          <Circle r={38} fill={thumbColor} stroke={trackColor} strokeWidth={8} />
        </Thumb>
      </TouchArea>
    </SteeredCard>
  );
}
