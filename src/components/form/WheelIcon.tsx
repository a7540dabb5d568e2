import Svg, { Path } from 'react-native-svg';

const HUE_STEP = 15;
const HUES = Array.from({ length: 360 / HUE_STEP }, (_, index) => index * HUE_STEP);

const rim = (degrees: number) =>
  `${Math.sin((degrees * Math.PI) / 180) * 50} ${-Math.cos((degrees * Math.PI) / 180) * 50}`;

export function WheelIcon({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      {HUES.map((hue) => (
        <Path
          key={hue}
          d={`M0 0L${rim(hue)}A50 50 0 0 1 ${rim(hue + HUE_STEP + 3)}Z`}
          fill={`hsl(${hue}, 90%, 55%)`}
        />
      ))}
    </Svg>
  );
}
