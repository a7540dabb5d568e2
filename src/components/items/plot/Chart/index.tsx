import { memo, type ReactNode, useMemo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { Observable } from '../../../../core/Observable';
import type { Rect, Size } from '../../../../core/panel/geometry';
import { AXIS_TEXT } from '../../../../core/plot/cardLayout';
import type { Picture } from '../../../../core/plot/Plotter';
import { COLUMN_WIDTH } from '../../../../core/plot/Ribbon';
import type { Subject } from '../../../../core/plot/subject';
import type { TimeView } from '../../../../core/plot/timeView';
import { usePart } from '../../../../hooks/useFeed';
import { usePictures } from '../../../../hooks/plot/usePictures';
import { useConnected } from '../../../../hooks/useConnection';
import { DIMMED_OPACITY } from '../../parts/Drawing';
import { EmptyNote } from './EmptyNote';
import { Lines } from './Lines';
import { pensFor } from './pens';
import { TimeGrid } from './TimeGrid';
import { ValueGrid } from './ValueGrid';

/** In screen dp. The value axis is inside the rectangle, and the time axis under it. */
interface Props extends Rect {
  subject: Subject;
  view: TimeView;
  /** How much larger than usual its text and lines are. */
  scale: number;
  labelled: boolean;
  timed: boolean;
  /** Drawn over the lines, in their area. */
  overlay?: (pictures: Observable<Picture>, area: Size) => ReactNode;
}

/** Grid, axes and lines, for the card, its preview and the full-screen view. */
export const Chart = memo(function Chart(props: Props) {
  const { subject, view, x, y, w, h, scale, labelled, timed, overlay } = props;
  const textSize = AXIS_TEXT * scale;
  const surface = useMemo(
    () => ({ w, h, textSize, labelled, density: PixelRatio.get() }),
    [w, h, textSize, labelled],
  );
  const pictures = usePictures(subject, surface, view);
  const gutter = usePart(pictures, ({ axis }) => axis.gutter);
  const empty = usePart(pictures, (picture) => picture.empty);
  const dimmed = !useConnected() && subject.live;
  const area = { w: w - gutter, h };
  const place = { left: Math.round(x + gutter), top: Math.round(y), width: area.w, height: h };
  const pens = useMemo(() => pensFor(subject.drawn, scale), [subject.drawn, scale]);
  return (
    <View style={[styles.area, place]}>
      <View aria-hidden style={styles.drawing}>
        {timed && <TimeGrid {...area} view={view} textSize={textSize} live={subject.live} />}
        <ValueGrid pictures={pictures} textSize={textSize} />
        <View testID="plot-lines" style={[styles.window, dimmed && styles.dimmed]}>
          <Lines pictures={pictures} height={h} pens={pens} />
        </View>
      </View>
      {empty && <EmptyNote {...area} subject={subject} textSize={textSize} />}
      {overlay?.(pictures, area)}
    </View>
  );
});

const styles = StyleSheet.create({
  area: { position: 'absolute', pointerEvents: 'box-none' },
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  // A little over the edges, so that a line along a bound and the newest dot aren't cut in half.
  window: {
    position: 'absolute',
    left: 0,
    right: -COLUMN_WIDTH,
    top: -1,
    bottom: -1,
    paddingTop: 1,
    overflow: 'hidden',
  },
  dimmed: { opacity: DIMMED_OPACITY },
});
