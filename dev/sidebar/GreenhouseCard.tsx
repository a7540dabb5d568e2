import { YARD } from '../demo/yard';
import { standIns } from '../standIns';
import { SceneCard } from './SceneCard';
import { useLive } from './useLive';

const { greenhouse } = standIns.rover;
const PLANT_XS = [104, 140, 176, 212];
const BLADE_ANGLES = [0, 120, 240];

function look() {
  const { fan, pump, light, soil } = greenhouse;
  return { venting: fan > 0, pump, light: Math.round(light), soil: Math.round(soil) };
}

/** The demo greenhouse, seen from its end. */
export function GreenhouseCard() {
  const { venting, pump, light, soil } = useLive(look);

  return (
    <SceneCard title="Under glass" activities={{ Venting: venting, Pumping: pump }}>
      <rect className="sky" width={YARD.w} height={YARD.h} />
      <circle className="glow" cx={38} cy={36} r={17} opacity={light / 90} />
      <rect className="leaf" y={144} width={YARD.w} height={16} />
      <path className="glass" d="M76 144 V66 L158 16 L240 66 V144 Z M76 66 H240" />
      <g transform="translate(158 45)">
        <circle className="glass" r={14} />
        <g className="fan" data-active={venting}>
          {BLADE_ANGLES.map((angle) => (
            <ellipse key={angle} cx={6} rx={6} ry={3} transform={`rotate(${angle})`} />
          ))}
        </g>
      </g>
      {PLANT_XS.map((x) => (
        <g key={x} transform={`translate(${x} 130)`}>
          {pump && <path className="spray" d="M0 -62 L-12 -4 M0 -62 V-36 M0 -62 L12 -4" />}
          <path
            className="leaf"
            d="M-1 0 V-12 Q-14 -12 -14 -24 Q-3 -24 -1 -16 V-22 Q0 -35 13 -35 Q13 -22 1 -20 V0 Z"
          />
        </g>
      ))}
      <rect className="clay" x={84} y={129} width={148} height={14} rx={3} />
      <rect className="earth" x={84} y={129} width={148} height={14} rx={3} opacity={soil / 100} />
    </SceneCard>
  );
}
