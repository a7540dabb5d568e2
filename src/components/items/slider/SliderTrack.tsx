import { type ComponentProps, use } from 'react';
import { StyleSheet } from 'react-native';

import { colours } from '../../../constants/colours';
import { CanvasScaleContext } from '../../../context/CanvasScaleContext';
import { normalize } from '../../../core/numbers';
import type { Point } from '../../../core/panel/geometry';
import type { PropsOf } from '../../../core/panel/itemSchema';
import { trackUnder } from '../../common/contrast';
import { Box } from '../parts/Box';
import { Disc, faded } from '../parts/Disc';
import { centred } from '../parts/layout';
import { Moving } from '../parts/Moving';
import { Thumb } from '../parts/Thumb';
import type { SliderLayout } from './layout';

interface Props extends Pick<ComponentProps<typeof Thumb>, 'position' | 'finger'> {
  props: PropsOf<'slider'>;
  layout: SliderLayout;
}

/** A slider's thumb on its track. The track is filled from zero if that is in range, or else from min. */
export function SliderTrack({ props, layout, position, finger }: Props) {
  const { vertical, min, max, trackColor, thumbColor } = props;
  const { body, thumb, travel } = layout;
  const scale = use(CanvasScaleContext);
  const thickness = thumb.w * 0.3;
  // The track's round ends lie under the thumb when that is at min or max.
  const length = travel + 2 * thickness;
  const from = min < 0 && max > 0 ? thickness + normalize(props, 0) * travel : 0;
  const fillAt = ({ x, y }: Point) => {
    'worklet';
    const to = thickness + (vertical ? y : x) * travel;
    const shift = ((from + to - length) / 2) * scale;
    // Android can't apply a scale of zero.
    const share = Math.max(1, Math.abs(to - from)) / length;
    return vertical
      ? [{ translateY: -shift }, { scaleY: share }]
      : [{ translateX: shift }, { scaleX: share }];
  };
  return (
    <>
      <Box
        rect={centred(body, vertical ? { w: thickness, h: length } : { w: length, h: thickness })}
        style={[styles.track, trackUnder(trackColor)]}
      >
        <Moving
          position={position}
          transformAt={fillAt}
          style={[styles.fill, { backgroundColor: trackColor }]}
        />
      </Box>
      <Thumb rect={thumb} position={position} travel={travel} finger={finger}>
        <Disc within={thumb.w} share={0.89} fill={faded(colours.shade, 0.16)} />
        <Disc
          within={thumb.w}
          share={0.84}
          fill={thumbColor}
          stroke={trackColor}
          strokeWidth={thumb.w * 0.08}
        />
      </Thumb>
    </>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: 999 },
  fill: { flex: 1 },
});
