import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ownLayer } from '../../../../constants/layout';
import type { Observable } from '../../../../core/Observable';
import { UNITS_PER_DP } from '../../../../core/plot/path';
import type { Picture } from '../../../../core/plot/Plotter';
import { type Strip, STRIP_WIDTH } from '../../../../core/plot/Ribbon';
import { useObservable } from '../../../../hooks/useObservable';
import type { Pen } from './pens';

interface Pens {
  pens: Pen[];
}

const StripSvg = memo(function StripSvg(props: Pens & { strip: Strip; left: number }) {
  const { strip, left, pens } = props;
  const { top, height, paths } = strip;
  return (
    <Svg
      width={STRIP_WIDTH}
      height={height}
      viewBox={[0, top, STRIP_WIDTH, height].map((dp) => dp * UNITS_PER_DP).join(' ')}
      // Layout may round a strip by a pixel, and its paths must still meet its neighbours'.
      preserveAspectRatio="none"
      fill="none"
      strokeLinejoin="bevel"
      style={[styles.strip, { left, top }]}
    >
      {pens.map(
        ({ line, colour, width }, index) =>
          paths[line] !== '' && (
            <Path key={index} d={paths[line]} stroke={colour} strokeWidth={width * UNITS_PER_DP} />
          ),
      )}
    </Svg>
  );
});

const Strips = memo(function Strips(props: Pens & Pick<Picture, 'strips' | 'origin'>) {
  const { strips, origin, pens } = props;
  return strips.map((strip) => (
    <StripSvg
      key={strip.serial}
      strip={strip}
      left={(strip.serial - origin) * STRIP_WIDTH}
      pens={pens}
    />
  ));
});

interface Props extends Pens {
  pictures: Observable<Picture>;
  height: number;
}

/** The lines, as still strips inside one View that moves. */
export function Lines({ pictures, height, pens }: Props) {
  const { strips, origin, stretch, shiftX, shiftY } = useObservable(pictures);
  if (strips.length === 0) return null;
  // A View is stretched about its middle, and a picture from its top.
  const translateY = shiftY + ((stretch - 1) * height) / 2;
  const transform = [{ translateX: shiftX }, { translateY }, { scaleY: stretch }];
  return (
    <View style={[styles.mover, { height, transform }]}>
      <Strips strips={strips} origin={origin} pens={pens} />
    </View>
  );
}

const styles = StyleSheet.create({
  mover: ownLayer,
  strip: { position: 'absolute' },
});
