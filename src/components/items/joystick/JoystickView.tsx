import { type ComponentProps, use, useCallback, useMemo } from 'react';
import { scheduleOnRN } from 'react-native-worklets';

import { CanvasScaleContext } from '../../../context/CanvasScaleContext';
import { useSession } from '../../../context/SessionContext';
import { clamp, normalize } from '../../../core/numbers';
import { type Point, type Rect, withinUnitCircle } from '../../../core/panel/geometry';
import type { ItemOf, PropsOf } from '../../../core/panel/itemSchema';
import { deflectedValue } from '../../../core/protocol/values';
import { useControlAction } from '../../../hooks/useControl';
import { useFinger } from '../../../hooks/useFinger';
import { useThumb } from '../../../hooks/useThumb';
import { inkOn, readableOnCard } from '../../common/contrast';
import type { ItemViewProps } from '../definition';
import { CENTRE, describeAxes, Dial, layOutDial } from '../parts/Dial';
import { Disc, faded } from '../parts/Disc';
import { squareIn } from '../parts/layout';
import { Thumb } from '../parts/Thumb';
import { TouchArea } from '../parts/TouchArea';
import { LiveValueCard, ValueCard } from '../parts/ValueCard';

const THUMB_SHARE = 0.42;
/** How far from the centre, as a share of the dial's width, an axis reaches its end. */
const TRAVEL_SHARE = 0.33;

const valuesAt = (props: PropsOf<'joystick'>, ...deflections: number[]) =>
  deflections.map((deflection) => deflectedValue(props, deflection));

interface StickProps extends Pick<ComponentProps<typeof Thumb>, 'position' | 'finger'> {
  dial: Rect;
  color: string;
}

function Stick({ dial, color, ...thumb }: StickProps) {
  const outline = readableOnCard(color);
  const rect = squareIn(dial, THUMB_SHARE);
  return (
    <>
      <Dial rect={dial} color={outline} />
      <Thumb {...thumb} rect={rect} travel={dial.w * TRAVEL_SHARE}>
        <Disc within={rect.w} fill={faded(outline, 0.16)} />
        <Disc within={rect.w} share={0.8} fill={color} />
        <Disc
          within={rect.w}
          share={0.5}
          stroke={faded(inkOn(color), 0.4)}
          strokeWidth={rect.w * 0.025}
        />
      </Thumb>
    </>
  );
}

function LiveJoystick({ item }: { item: ItemOf<'joystick'> }) {
  const { id, props } = item;
  const { controls } = useSession();
  const layout = layOutDial(item);
  const { dial } = layout;
  const width = dial.w * use(CanvasScaleContext);

  const positionOf = useCallback(
    (values: number[]) => {
      const [x = 0, y = 0] = values.map((value) => normalize(props, value) * 2 - 1);
      return withinUnitCircle({ x, y });
    },
    [props],
  );
  const { position, settle } = useThumb(id, positionOf);
  const track = useMemo(() => {
    const send = (x: number, y: number) => controls.move(id, valuesAt(props, x, y));
    return (from: Point, moved: Point | null) => {
      'worklet';
      // Each axis is clamped alone, so that full speed and full turn can be had together.
      const x = clamp(((from.x + (moved?.x ?? 0)) / width - 0.5) / TRAVEL_SHARE, -1, 1);
      const y = clamp((0.5 - (from.y + (moved?.y ?? 0)) / width) / TRAVEL_SHARE, -1, 1);
      position.set(withinUnitCircle({ x, y }));
      scheduleOnRN(send, x, y);
    };
  }, [controls, id, props, width, position]);
  const { gesture, finger } = useFinger(id, { track, settle });

  const act = useControlAction(id, props.autoCenter);
  const push = (label: string, x: number, y: number) => ({
    label,
    run: () => act(valuesAt(props, x, y)),
  });

  return (
    <LiveValueCard
      item={item}
      layout={layout}
      describe={describeAxes}
      actions={{
        increment: push('Push up', 0, 0.5),
        decrement: push('Push down', 0, -0.5),
        left: push('Push left', -0.5, 0),
        right: push('Push right', 0.5, 0),
        centre: push('Centre', 0, 0),
      }}
    >
      <Stick dial={dial} color={props.color} position={position} finger={finger} />
      <TouchArea rect={dial} gesture={gesture} />
    </LiveValueCard>
  );
}

export function JoystickView({ item, mode }: ItemViewProps<'joystick'>) {
  if (mode === 'run') return <LiveJoystick item={item} />;
  const layout = layOutDial(item);
  return (
    <ValueCard
      item={item}
      mode={mode}
      layout={layout}
      readout={describeAxes(valuesAt(item.props, 0, 0))}
    >
      <Stick dial={layout.dial} color={item.props.color} position={CENTRE} />
    </ValueCard>
  );
}
