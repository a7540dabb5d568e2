import { YARD } from '../demo/yard';
import { standIns } from '../standIns';
import { SceneCard } from './SceneCard';
import { useLive } from './useLive';

const { motor } = standIns.rover;
const SPOKE_ANGLES = [0, 120, 240];

const look = () => ({ degrees: Math.round(motor.degrees), powered: motor.power > 0 });

/** The demo motor on a stand, seen from its wheel. */
export function MotorCard() {
  const { degrees, powered } = useLive(look);

  return (
    <SceneCard title="On the test stand" activities={{ Running: powered }}>
      <rect className="slab" width={YARD.w} height={YARD.h} />
      <rect className="clay" y={140} width={YARD.w} height={20} />
      <path className="glass" d="M104 140 L128 70 H152 L176 140 Z" />
      <g transform={`translate(140 70) rotate(${degrees})`}>
        <circle className="chassis tyres" r={46} />
        {SPOKE_ANGLES.map((angle) => (
          <path key={angle} className="marking" d="M12 0 H38" transform={`rotate(${angle})`} />
        ))}
        <circle className="marking" r={6} />
        <circle className="glow" cx={-30} r={5} />
      </g>
    </SceneCard>
  );
}
