import { useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { colours } from '../../../constants/colours';
import { useSession } from '../../../context/SessionContext';
import { type Rect, withinUnitCircle } from '../../../core/panel/geometry';
import type { ItemOf } from '../../../core/panel/itemSchema';
import { FLAT, leanOf, type Pose, tiltValues } from '../../../core/tilt/pose';
import { useControlState } from '../../../hooks/useControl';
import { useTiltAvailable } from '../../../hooks/useTiltAvailable';
import type { ItemViewProps } from '../definition';
import { CENTRE, describeAxes, Dial, layOutDial } from '../parts/Dial';
import { Disc, faded } from '../parts/Disc';
import { squareIn } from '../parts/layout';
import type { Position } from '../parts/Moving';
import { Thumb } from '../parts/Thumb';
import { ValueCard } from '../parts/ValueCard';

const BUBBLE_SHARE = 0.32;
/** The bubble follows every sample, but figures are only readable at about this pace. */
const READOUT_MS = 100;

/** A bubble level. Like a real one, its bubble floats toward the edge that is higher. */
function Level({ dial, on, position }: { dial: Rect; on: boolean; position: Position | null }) {
  const color = on ? colours.action : colours.faint;
  const rect = squareIn(dial, BUBBLE_SHARE);
  const shine = { x: rect.w * 0.26, y: rect.w * 0.24, w: rect.w * 0.2, h: rect.w * 0.2 };
  return (
    <>
      <Dial rect={dial} color={on ? colours.action : colours.muted} />
      {position && (
        <Thumb rect={rect} position={position} travel={(dial.w - rect.w) / 2}>
          <Disc
            within={rect.w}
            fill={faded(color, 0.4)}
            stroke={color}
            strokeWidth={rect.w * 0.07}
          />
          <Disc within={shine} fill={faded(colours.card, 0.85)} />
        </Thumb>
      )}
    </>
  );
}

function LiveTilt({ item }: { item: ItemOf<'tilt'> }) {
  const { id, props } = item;
  const { tilt } = useSession();
  const available = useTiltAvailable();
  /** While tilt is off, the values that other controls have given its ids. Null while it is on. */
  const held = useControlState(id, ({ touched, values }) => (touched ? null : values.join(' ')));
  const on = held === null;
  const position = useSharedValue(CENTRE);
  const [tilted, setTilted] = useState('');

  useEffect(() => {
    let shownAt = -Infinity;
    const show = (pose: Pose) => {
      const { x, y } = leanOf(pose, props.rangeDeg);
      position.set(withinUnitCircle({ x: -x, y: -y }));
      if (performance.now() - shownAt < READOUT_MS) return;
      shownAt = performance.now();
      setTilted(describeAxes(tiltValues(props, pose)));
    };
    if (on) return tilt.pose.subscribe(show);
    position.set(CENTRE);
    return undefined;
  }, [tilt, on, props, position]);

  const layout = layOutDial(item);
  const atRest = !held || held === tiltValues(props, FLAT).join(' ');
  const off = available ? 'Off' : 'No sensor';
  const idle = atRest ? off : describeAxes(held.split(' '));
  const readout = on ? tilted : idle;
  return (
    <ValueCard
      item={item}
      mode="run"
      layout={layout}
      readout={readout}
      accessible
      role="img"
      aria-label={`${item.label || 'Tilt'}: ${readout}`}
    >
      <Level dial={layout.dial} on={on} position={available ? position : null} />
    </ValueCard>
  );
}

export function TiltView({ item, mode }: ItemViewProps<'tilt'>) {
  if (mode === 'run') return <LiveTilt item={item} />;
  const layout = layOutDial(item);
  return (
    <ValueCard item={item} mode={mode} layout={layout} readout="Off">
      <Level dial={layout.dial} on={false} position={CENTRE} />
    </ValueCard>
  );
}
