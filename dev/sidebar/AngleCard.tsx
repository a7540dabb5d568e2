import { standIns } from '../standIns';
import { Card } from './Card';
import { useLive } from './useLive';

const { tilt } = standIns;
const AXES = [
  { axis: 'pitch', name: 'Pitch', hint: 'top edge down' },
  { axis: 'roll', name: 'Roll', hint: 'right edge down' },
] as const;

export function AngleCard() {
  const pose = useLive(() => tilt.pose);
  const layFlat = <button onClick={() => tilt.set({ pitch: 0, roll: 0 })}>Lay flat</button>;

  return (
    <Card title="Phone angle" aside={layFlat}>
      {AXES.map(({ axis, name, hint }) => (
        <label key={axis} className="angle">
          <span>
            {name} <small>{hint}</small>
          </span>
          <b>{pose[axis]}°</b>
          <input
            type="range"
            min={-90}
            max={90}
            value={pose[axis]}
            onChange={({ target }) => tilt.set({ [axis]: target.valueAsNumber })}
          />
        </label>
      ))}
    </Card>
  );
}
