import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ownLayer } from '../../../../constants/layout';
import type { Observable } from '../../../../core/Observable';
import { UNITS_PER_DP } from '../../../../core/plot/path';
import type { Frame } from '../../../../core/plot/Plotter';
import { type Tile, TILE_WIDTH } from '../../../../core/plot/TileCache';
import { useObservable } from '../../../../hooks/useObservable';
import type { Stroke } from './strokes';

interface TileProps {
  tile: Tile;
  left: number;
  strokes: Stroke[];
}

const TileSvg = memo(function TileSvg({ tile, left, strokes }: TileProps) {
  const { top, height, paths } = tile;
  return (
    <Svg
      width={TILE_WIDTH}
      height={height}
      viewBox={[0, top, TILE_WIDTH, height].map((dp) => dp * UNITS_PER_DP).join(' ')}
      // Layout may round a tile by a pixel, and its paths must still meet its neighbours'.
      preserveAspectRatio="none"
      fill="none"
      strokeLinejoin="bevel"
      style={[styles.tile, { left, top }]}
    >
      {strokes.map(
        ({ line, colour, width }, index) =>
          paths[line] !== '' && (
            <Path key={index} d={paths[line]} stroke={colour} strokeWidth={width * UNITS_PER_DP} />
          ),
      )}
    </Svg>
  );
});

interface Props {
  frames: Observable<Frame>;
  layer: number;
  height: number;
  strokes: Stroke[];
}

/** The lines of one axis, as still tiles inside one View that moves. */
export function Lines({ frames, layer, height, strokes }: Props) {
  const { tiles, origin, stretch, shiftX, shiftY } = useObservable(frames).layers[layer]!;
  if (tiles.length === 0) return null;
  // A View is stretched about its middle, but a layer's stretch is from its top.
  const translateY = shiftY + ((stretch - 1) * height) / 2;
  const transform = [{ translateX: shiftX }, { translateY }, { scaleY: stretch }];
  return (
    <View style={[styles.layer, { height, transform }]}>
      {tiles.map((tile) => (
        <TileSvg
          key={tile.serial}
          tile={tile}
          left={(tile.serial - origin) * TILE_WIDTH}
          strokes={strokes}
        />
      ))}
    </View>
  );
}

/** Lines show this far past the plot's top and bottom, so that one along a bound isn't cut in half. */
export const LINE_OVERHANG = 1;

const styles = StyleSheet.create({
  layer: { ...ownLayer, position: 'absolute', top: LINE_OVERHANG, left: 0, right: 0 },
  tile: { position: 'absolute' },
});
