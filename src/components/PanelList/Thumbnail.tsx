import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { colours } from '../../constants/colours';
import { RADIUS, space } from '../../constants/layout';
import type { Panel } from '../../core/panel/schema';
import { backToFront } from '../../core/panel/stacking';
import { definitionOf } from '../items/registry';

/** In a narrower window the thumbnail is smaller, to leave room for the name beside it. */
const NARROW_WINDOW = 360;

interface Props {
  panel: Panel;
  large?: boolean;
}

export const Thumbnail = memo(function Thumbnail({ panel, large }: Props) {
  const narrow = useWindowDimensions().width < NARROW_WINDOW;
  return (
    <View
      aria-hidden
      testID="thumbnail"
      style={[styles.frame, narrow && styles.small, large && styles.large]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${panel.canvasWidth} ${panel.canvasHeight}`}>
        <Rect
          width={panel.canvasWidth}
          height={panel.canvasHeight}
          rx={RADIUS * 2}
          fill={colours.desk}
        />
        {backToFront(panel.items).map((item) => {
          const { Thumbnail: Shapes } = definitionOf(item.type);
          return (
            <G key={item.id} transform={`translate(${item.x} ${item.y})`}>
              <Rect width={item.w} height={item.h} rx={RADIUS} fill={colours.card} />
              <Shapes {...item} />
            </G>
          );
        })}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    width: 88,
    height: 72,
    padding: space.xs,
    borderRadius: 8,
    backgroundColor: colours.page,
  },
  small: { width: 60, height: 60 },
  large: { width: '100%', height: 148, padding: space.sm },
});
