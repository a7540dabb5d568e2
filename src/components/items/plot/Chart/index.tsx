import { memo, type ReactNode, useMemo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { Observable } from '../../../../core/Observable';
import type { Rect, Size } from '../../../../core/panel/geometry';
import { AXIS_TEXT } from '../../../../core/plot/cardLayout';
import type { PlotModel } from '../../../../core/plot/model';
import type { Frame } from '../../../../core/plot/Plotter';
import { COLUMN_WIDTH } from '../../../../core/plot/TileCache';
import { isScrolling, type TimeView } from '../../../../core/plot/timeView';
import { useFrames } from '../../../../hooks/plot/useFrames';
import { useConnected } from '../../../../hooks/useConnection';
import { useSelector } from '../../../../hooks/useFeed';
import { DIMMED_OPACITY } from '../../parts/Drawing';
import { EdgeMark } from './EdgeMark';
import { EmptyNote } from './EmptyNote';
import { LINE_OVERHANG, Lines } from './Lines';
import { strokesFor } from './strokes';
import { TimeGrid } from './TimeGrid';
import { ValueAxisView } from './ValueAxisView';

const EDGES = ['top', 'bottom'] as const;

/** The rectangle is in screen dp. The value axes are inside it, and the time axis is under it. */
interface Props extends Rect {
  model: PlotModel;
  view: TimeView;
  /** How much larger than usual its text and lines are. */
  scale: number;
  labelled: boolean;
  /** The room to leave above the time labels, or null for no time axis. */
  timeLabelGap: number | null;
  /** It is drawn over the lines, in their area. */
  overlay?: (frames: Observable<Frame>, area: Size) => ReactNode;
}

/** The grid, axes and lines of the card, its preview and the full screen. */
export const Chart = memo(function Chart(props: Props) {
  const { model, view, x, y, w, h, scale, labelled, timeLabelGap, overlay } = props;
  const { axes, readings } = model;
  const textSize = AXIS_TEXT * scale;
  const surface = useMemo(
    () => ({ w, h, textSize, labelled, density: PixelRatio.get() }),
    [w, h, textSize, labelled],
  );
  const frames = useFrames(model, surface, view);
  const left = useSelector(frames, (frame) => frame.left);
  const width = useSelector(frames, (frame) => frame.width);
  const empty = useSelector(frames, (frame) => frame.empty);
  const dimmed = !useConnected() && isScrolling(view, readings);
  const strokes = useMemo(() => axes.map(({ lines }) => strokesFor(lines, scale)), [axes, scale]);
  const area = { w: width, h };
  return (
    <View
      style={[styles.area, { left: Math.round(x + left), top: Math.round(y), width, height: h }]}
    >
      <View aria-hidden style={styles.drawing}>
        {timeLabelGap !== null && (
          <TimeGrid
            view={view}
            readings={readings}
            width={width}
            labelsTop={h + timeLabelGap}
            textSize={textSize}
          />
        )}
        {axes.map(({ side }, layer) => (
          <ValueAxisView
            key={side}
            {...area}
            model={model}
            frames={frames}
            layer={layer}
            textSize={textSize}
          />
        ))}
        <View testID="plot-lines" style={[styles.window, dimmed && styles.dimmed]}>
          {axes.map(({ side }, layer) => (
            <Lines key={side} frames={frames} layer={layer} height={h} strokes={strokes[layer]!} />
          ))}
        </View>
      </View>
      {axes.flatMap(({ side, bounds }, layer) =>
        bounds.min === null && bounds.max === null
          ? []
          : EDGES.map((edge) => (
              <EdgeMark
                key={side + edge}
                frames={frames}
                layer={layer}
                side={side}
                edge={edge}
                width={width}
                textSize={textSize}
              />
            )),
      )}
      {empty && <EmptyNote {...area} model={model} view={view} textSize={textSize} />}
      {overlay?.(frames, area)}
    </View>
  );
});

const styles = StyleSheet.create({
  area: { position: 'absolute', pointerEvents: 'box-none' },
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  window: {
    position: 'absolute',
    left: 0,
    // This shows the whole of a dot at the present time.
    right: -COLUMN_WIDTH,
    top: -LINE_OVERHANG,
    bottom: -LINE_OVERHANG,
    overflow: 'hidden',
  },
  dimmed: { opacity: DIMMED_OPACITY },
});
