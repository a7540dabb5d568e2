import { useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { colours } from '../../../constants/colours';
import { useSession } from '../../../context/SessionContext';
import { type Point, withinUnitCircle } from '../../../core/panel/geometry';
import { leanOf, tiltValues } from '../../../core/tilt/pose';
import { useObservable } from '../../../hooks/useObservable';
import { useTiltAvailable } from '../../../hooks/useTiltAvailable';
import type { ItemViewProps } from '../definition';
import { describeAxes, Dial, layOutDial } from '../parts/Dial';
import { ItemCard } from '../parts/ItemCard';
import { ItemText } from '../parts/ItemText';
import { squareIn } from '../parts/layout';
import { Thumb } from '../parts/Thumb';

const BUBBLE_SHARE = 0.32;
/** The bubble follows every sample, but figures are only readable at about this pace. */
const READOUT_MS = 100;

/** A bubble level. Like a real one, its bubble floats toward the edge that is higher. */
export function TiltView({ item }: ItemViewProps<'tilt'>) {
  const { props } = item;
  const { tilt } = useSession();
  const on = useObservable(tilt.on);
  const available = useTiltAvailable();
  const position = useSharedValue<Point>({ x: 0, y: 0 });
  const [values, setValues] = useState('');

  useEffect(() => {
    let shownAt = -Infinity;
    return tilt.pose.subscribe((pose) => {
      const { x, y } = leanOf(pose, props.rangeDeg);
      position.set(withinUnitCircle({ x: -x, y: -y }));
      if (performance.now() - shownAt < READOUT_MS) return;
      shownAt = performance.now();
      setValues(describeAxes(tiltValues(props, pose)));
    });
  }, [tilt, props, position]);

  const { label, readout, dial } = layOutDial(item);
  const idle = available ? 'Off' : 'No sensor';
  const state = on ? values : idle;
  const color = on ? colours.action : colours.faint;
  return (
    <ItemCard accessible role="img" aria-label={`${item.label || 'Tilt'}: ${state}`}>
      <ItemText {...label} text={item.label} color={item.labelColor} />
      <ItemText {...readout} text={state} dimmed />
      <Dial rect={dial} color={on ? colours.action : colours.muted} />
      {available && (
        <Thumb
          rect={squareIn(dial, BUBBLE_SHARE)}
          position={position}
          travel={(dial.w * (1 - BUBBLE_SHARE)) / 2}
        >
          <Circle r={45} fill={color} fillOpacity={0.4} stroke={color} strokeWidth={7} />
          <Circle cx={-14} cy={-16} r={10} fill={colours.card} fillOpacity={0.85} />
        </Thumb>
      )}
    </ItemCard>
  );
}
