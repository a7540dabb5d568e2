import { BODY_RADIUS_CM } from '../demo/Vehicle';
import { YARD } from '../demo/yard';
import { standIns } from '../standIns';
import { SceneCard } from './SceneCard';
import { useLive } from './useLive';

const { vehicle } = standIns.rover;
const LEAF_ANGLES = [10, 70, 130, 190, 250, 310];

function look() {
  const { position, heading, driving, lights, horn, obstacle, rangeCm } = vehicle;
  const [x, y, degrees] = [position.x, position.y, (heading * 180) / Math.PI].map((value) =>
    value.toFixed(1),
  );
  const transform = `translate(${x} ${y}) rotate(${degrees})`;
  return {
    transform,
    driving,
    lights,
    horn,
    obstacle,
    reach: BODY_RADIUS_CM + Math.round(rangeCm),
  };
}

/** The demo rover, seen from above. */
export function YardCard() {
  const { transform, driving, lights, horn, obstacle, reach } = useLive(look);

  return (
    <SceneCard title="In the yard" activities={{ Driving: driving, Honking: horn }}>
      <pattern id="paving" width={20} height={20} patternUnits="userSpaceOnUse">
        <rect className="slab" width={20} height={20} />
      </pattern>
      <rect className="wall" width={YARD.w} height={YARD.h} rx={5} fill="url(#paving)" />
      {YARD.pots.map(({ x, y, radius }) => (
        <g key={x} transform={`translate(${x} ${y}) scale(${radius / 10})`}>
          <circle className="clay" r={10} />
          <circle className="earth" r={8} />
          {LEAF_ANGLES.map((angle) => (
            <ellipse
              key={angle}
              className="leaf"
              cx={4.2}
              rx={4}
              ry={1.9}
              transform={`rotate(${angle})`}
            />
          ))}
        </g>
      ))}
      <g transform={transform} data-testid="sidebar-rover">
        <path className="glow" d="M11 -6 L58 -24 Q68 0 58 24 L11 6 Z" opacity={lights / 160} />
        <g className="beam" data-active={obstacle}>
          <line x1={BODY_RADIUS_CM} x2={reach} />
          <circle cx={reach} r={1.6} />
        </g>
        {horn && <circle className="honk" r={24} />}
        <path className="tyres" d="M-8 -9h4 M4 -9h4 M-8 9h4 M4 9h4" />
        <rect className="chassis" x={-12} y={-8} width={24} height={16} rx={4} />
        <path className="marking" d="M-2 -4 L3 0 L-2 4" />
        <path className="glow" d="M10 -6h2.5v3h-2.5z M10 3h2.5v3h-2.5z" />
      </g>
    </SceneCard>
  );
}
