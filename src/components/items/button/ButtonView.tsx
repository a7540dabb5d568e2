import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useSession } from '../../../context/SessionContext';
import type { PropsOf } from '../../../core/panel/itemSchema';
import type { Sender } from '../../../core/protocol/Sender';
import type { Touch } from '../../../core/protocol/LinkWriter';
import { ACTION_HOLD_MS, useFinger } from '../../../hooks/useFinger';
import { pressTintOn } from '../../common/contrast';
import type { ItemViewProps } from '../definition';
import { CentredLabel } from '../parts/CentredLabel';
import { ItemCard, useCardCorners } from '../parts/ItemCard';
import { TouchArea } from '../parts/TouchArea';

function holding(controls: Sender, props: PropsOf<'button'>) {
  let touch: Touch | null = null;
  return {
    begin: () => {
      touch ??= controls.hold(props);
    },
    end: () => {
      touch?.release();
      touch = null;
    },
  };
}

export function ButtonView({ item, mode }: ItemViewProps<'button'>) {
  const { props, w, h } = item;
  const { controls } = useSession();
  const handlers = useMemo(() => holding(controls, props), [controls, props]);
  const { gesture, origin } = useFinger(handlers);
  const pressed = useAnimatedStyle(() => ({ opacity: origin.get() ? 0.25 : 0 }));
  const corners = useCardCorners();

  const activate = () => {
    if (mode !== 'run') return;
    handlers.begin();
    setTimeout(handlers.end, ACTION_HOLD_MS);
  };

  return (
    <ItemCard
      accessible={mode === 'run'}
      role={mode === 'run' ? 'button' : undefined}
      aria-label={item.label || props.pressMsg || 'button'}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={activate}
      style={{ backgroundColor: props.fillColor }}
    >
      <Animated.View
        testID="pressed"
        style={[
          StyleSheet.absoluteFill,
          corners,
          { backgroundColor: pressTintOn(props.fillColor) },
          pressed,
        ]}
      />
      <TouchArea rect={{ x: 0, y: 0, w, h }} mode={mode} gesture={gesture}>
        <CentredLabel item={item} />
      </TouchArea>
    </ItemCard>
  );
}
