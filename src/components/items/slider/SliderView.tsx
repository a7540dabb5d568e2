import { use, useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { colours } from '../../../constants/colours';
import { CanvasScaleContext } from '../../../context/CanvasScaleContext';
import { ExactValueContext } from '../../../context/ExactValueContext';
import { useSession } from '../../../context/SessionContext';
import { draggedValue, nearestValue } from '../../../core/controls/sliderValues';
import { compileLabel, compileLiveLabel } from '../../../core/expression';
import { clamp, normalize } from '../../../core/numbers';
import type { Point } from '../../../core/panel/geometry';
import type { ItemOf } from '../../../core/panel/itemSchema';
import { useControlAction } from '../../../hooks/useControl';
import { useFinger } from '../../../hooks/useFinger';
import { useThumb } from '../../../hooks/useThumb';
import type { ItemViewProps } from '../definition';
import { Box } from '../parts/Box';
import { TouchArea } from '../parts/TouchArea';
import { LiveValueCard, ValueCard } from '../parts/ValueCard';
import { along, layOutSlider, type SliderLayout } from './layout';
import { SliderTrack } from './SliderTrack';

/** A finger that wanders less than this, in dp, has only tapped. A tap on the readout may roll further. */
const TAP_SLOP = { track: 4, readout: 12 };

/** Shows that the readout of a slider that stays put can be tapped. */
function ReadoutPlate({ layout }: { layout: SliderLayout }) {
  return <Box rect={layout.plate} style={styles.plate} />;
}

function LiveSlider({ item }: { item: ItemOf<'slider'> }) {
  const { id, props, w, h } = item;
  const { vertical, autoReturn } = props;
  const { controls } = useSession();
  const openExactValue = use(ExactValueContext);
  const scale = use(CanvasScaleContext);
  const show = useMemo(() => compileLiveLabel(props.labelExpr), [props.labelExpr]);
  const layout = useMemo(() => layOutSlider(item), [item]);
  const length = layout.travel * scale;

  const positionOf = useCallback(
    ([value = props.value]: number[]) => along(props.vertical, normalize(props, value)),
    [props],
  );
  const { position, target, settle } = useThumb(id, positionOf);
  /** The thumb's share of the range when the drag began, or null while it is only a tap. */
  const dragStart = useSharedValue<number | null>(null);
  const onReadout = useMemo(() => {
    const { x, y, w: width, h: height } = layout.readoutTarget;
    return (point: Point) => {
      'worklet';
      const [across, down] = [point.x / scale - x, point.y / scale - y];
      return !autoReturn && across >= 0 && across <= width && down >= 0 && down <= height;
    };
  }, [layout, scale, autoReturn]);
  const track = useMemo(() => {
    const send = (share: number) => controls.move(id, [draggedValue(props, share, length)]);
    return (origin: Point, moved: Point | null) => {
      'worklet';
      if (!moved) return dragStart.set(null);
      const distance = vertical ? -moved.y : moved.x;
      const slop = onReadout(origin) ? TAP_SLOP.readout : TAP_SLOP.track;
      if (dragStart.get() === null && Math.abs(distance) < slop) return;
      const start = dragStart.get() ?? target.get()[vertical ? 'y' : 'x'];
      const share = clamp(start + distance / length, 0, 1);
      dragStart.set(start);
      position.set(along(vertical, share));
      target.set(along(vertical, share));
      scheduleOnRN(send, share);
    };
  }, [controls, id, props, vertical, length, position, target, dragStart, onReadout]);
  const lift = useCallback(
    (point: Point) => {
      if (dragStart.get() === null && onReadout(point)) openExactValue(id);
      return true;
    },
    [dragStart, onReadout, openExactValue, id],
  );
  const { gesture, finger } = useFinger(id, { track, settle, lift });

  const act = useControlAction(id, autoReturn);
  const stride = Math.max(props.step, (props.max - props.min) / 20);
  const stepBy = (change: number) => () =>
    act([nearestValue(props, Number(controls.states.of(id).get().values[0]) + change)]);

  return (
    <LiveValueCard
      item={item}
      layout={layout}
      describe={([value]) => show(Number(value))}
      actions={{
        increment: { label: 'Increase', run: stepBy(stride) },
        decrement: { label: 'Decrease', run: stepBy(-stride) },
        ...(!autoReturn && {
          activate: { label: 'Set an exact value', run: () => openExactValue(id) },
        }),
      }}
    >
      <TouchArea rect={{ x: 0, y: 0, w, h }} gesture={gesture}>
        {!autoReturn && <ReadoutPlate layout={layout} />}
        <SliderTrack props={props} layout={layout} position={position} finger={finger} />
      </TouchArea>
    </LiveValueCard>
  );
}

export function SliderView({ item, mode }: ItemViewProps<'slider'>) {
  if (mode === 'run') return <LiveSlider item={item} />;
  const { props } = item;
  const layout = layOutSlider(item);
  const position = along(props.vertical, normalize(props, props.value));
  return (
    <ValueCard
      item={item}
      mode={mode}
      layout={layout}
      readout={compileLabel(props.labelExpr)(props.value)}
    >
      {!props.autoReturn && <ReadoutPlate layout={layout} />}
      <SliderTrack props={props} layout={layout} position={position} />
    </ValueCard>
  );
}

const styles = StyleSheet.create({
  plate: { borderRadius: 6, backgroundColor: colours.actionTint },
});
