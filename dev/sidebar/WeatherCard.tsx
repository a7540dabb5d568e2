import { YARD } from '../demo/yard';
import { standIns } from '../standIns';
import { SceneCard } from './SceneCard';
import { useLive } from './useLive';

const { weatherStation } = standIns;
const BLADE_ANGLES = [0, 120, 240];

const look = () => ({
  inMenu: weatherStation.inMenu,
  humidity: Number(weatherStation.weather.humidity.toFixed(1)),
});

/** The demo weather station. A cloud covers the sun as the humidity rises. */
export function WeatherCard() {
  const { inMenu, humidity } = useLive(look);

  return (
    <SceneCard title="In the garden" activities={{ Measuring: !inMenu, 'In its menu': inMenu }}>
      <rect className="sky" width={YARD.w} height={YARD.h} />
      <circle className="glow" cx={52} cy={42} r={19} />
      <path
        className="cloud"
        transform={`translate(${40 + (73 - humidity) * 2.5} 62)`}
        d="M0 0 a11 11 0 0 1 2 -22 a17 17 0 0 1 32 -4 a13 13 0 0 1 4 26 Z"
      />
      <rect className="leaf" y={144} width={YARD.w} height={16} />
      <path
        className="glass"
        d="M196 144 V116 M196 92 V52 M182 92 h28 v24 h-28 Z M187 100 h18 M187 108 h18"
      />
      <g transform="translate(196 52)">
        <g className="fan" data-active>
          {BLADE_ANGLES.map((angle) => (
            <ellipse key={angle} cx={11} rx={11} ry={4} transform={`rotate(${angle})`} />
          ))}
        </g>
      </g>
    </SceneCard>
  );
}
