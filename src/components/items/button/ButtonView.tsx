import { use, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CanvasScaleContext } from '../../../context/CanvasScaleContext';
import { SWITCH_ON } from '../../../core/controls/Control';
import { overlaps, type Point } from '../../../core/panel/geometry';
import type { ItemOf } from '../../../core/panel/itemSchema';
import { useControlAction, useControlState } from '../../../hooks/useControl';
import { useFinger } from '../../../hooks/useFinger';
import { pressTintOn } from '../../common/contrast';
import type { ItemViewProps } from '../definition';
import { UNCONFIRMED_HINT, UnconfirmedMark } from '../parts/ControlMarks';
import { ItemCard, useCardCorners } from '../parts/ItemCard';
import { TouchArea } from '../parts/TouchArea';
import { ButtonFace, fillOf } from './ButtonFace';

/** A finger that lifts further than this from a switch, in dp, has changed its mind. */
const SWITCH_MARGIN = 16;

function LiveButton({ item }: { item: ItemOf<'button'> }) {
  const { id, props, w, h } = item;
  const isSwitch = props.mode === 'switch';
  const scale = use(CanvasScaleContext);
  const on = useControlState(id, ({ values }) => values[0] === SWITCH_ON);
  const notes = useControlState(id, ({ otherLines }) => otherLines.join(', '));
  const unconfirmed = useControlState(id, (state) => state.unconfirmed);

  const lift = useCallback(
    ({ x, y }: Point) =>
      !isSwitch ||
      overlaps({ x: x / scale, y: y / scale, w: 0, h: 0 }, { x: 0, y: 0, w, h }, SWITCH_MARGIN),
    [isSwitch, scale, w, h],
  );
  const { gesture, finger } = useFinger(id, { lift });
  const pressed = useAnimatedStyle(() => ({ opacity: finger.get() ? 0.25 : 0 }));
  const act = useControlAction(id, !isSwitch);
  const corners = useCardCorners();
  const fill = fillOf({ item, on });

  return (
    <ItemCard
      accessible
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isSwitch ? on : undefined}
      aria-label={item.label || props.pressMsg || 'button'}
      accessibilityHint={unconfirmed ? UNCONFIRMED_HINT : undefined}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => act()}
      style={{ backgroundColor: fill }}
    >
      {isSwitch && <UnconfirmedMark itemId={id} />}
      <Animated.View
        testID="pressed"
        style={[StyleSheet.absoluteFill, corners, { backgroundColor: pressTintOn(fill) }, pressed]}
      />
      <TouchArea rect={{ x: 0, y: 0, w, h }} gesture={gesture}>
        <ButtonFace item={item} on={on} filled={on && !unconfirmed} notes={notes} />
      </TouchArea>
    </ItemCard>
  );
}

export function ButtonView({ item, mode }: ItemViewProps<'button'>) {
  if (mode === 'run') return <LiveButton item={item} />;
  // A preview shows a switch on, since only then are its colours in use.
  const on = mode === 'preview';
  return (
    <ItemCard style={{ backgroundColor: fillOf({ item, on }) }}>
      <ButtonFace item={item} on={on} filled={on} />
    </ItemCard>
  );
}
