import Svg, { Path } from 'react-native-svg';

import { MARK } from '../../assets/mark';
import { colours } from '../../constants/colours';

export function Mark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox={MARK.viewBox}>
      <Path d={MARK.d} fill={colours.onDark} fillRule="evenodd" />
    </Svg>
  );
}
