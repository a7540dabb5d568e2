import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours } from '../../../../constants/colours';
import { ownLayer } from '../../../../constants/layout';
import { gridColours } from '../../../../constants/plot';
import type { Observable } from '../../../../core/Observable';
import { LINE_HEIGHT, textWidth } from '../../../../core/panel/fitText';
import type { Size } from '../../../../core/panel/geometry';
import type { AxisModel, PlotModel } from '../../../../core/plot/model';
import type { Frame } from '../../../../core/plot/Plotter';
import type { Tick } from '../../../../core/plot/ValueAxis';
import { useSelector } from '../../../../hooks/useFeed';
import { useInk } from '../Swatch';
import { AxisText } from './AxisText';

const SPINE_WIDTH = 2;
const TICK_LENGTH = 5;

interface TickProps {
  side: AxisModel['side'];
  w: number;
  textSize: number;
  color: string;
  /** Each tick is a line across the whole plot. */
  hasGrid: boolean;
}

const TickView = memo(function TickView(props: TickProps & { tick: Tick; moves: boolean }) {
  const { tick, side, w, textSize, color, hasGrid, moves } = props;
  const width = hasGrid ? w : TICK_LENGTH;
  const place = { width, [side]: 0, transform: [{ translateY: tick.y }] };
  return (
    <View
      style={[
        styles.tick,
        moves && styles.moving,
        (tick.value === 0 || !hasGrid) && styles.dark,
        place,
      ]}
    >
      <AxisText
        text={tick.label}
        size={textSize}
        color={color}
        x={side === 'left' ? -textSize / 2 : width + textSize / 2}
        y={0}
        align={side === 'left' ? 'right' : 'left'}
      />
    </View>
  );
});

interface Props extends Size {
  model: PlotModel;
  frames: Observable<Frame>;
  layer: number;
  textSize: number;
}

function Ticks({ frames, layer, ...look }: TickProps & Pick<Props, 'frames' | 'layer'>) {
  const ticks = useSelector(frames, ({ layers }) => layers[layer]!.axis.ticks);
  const empty = useSelector(frames, ({ layers }) => layers[layer]!.empty);
  return ticks.map((tick) => <TickView key={tick.value} {...look} tick={tick} moves={!empty} />);
}

/** A value axis with its numbers and unit. One of two has the colours of the lines that use it. */
export function ValueAxisView({ model, frames, layer, w, h, textSize }: Props) {
  const { side, lines } = model.axes[layer]!;
  const gutter = useSelector(frames, ({ layers }) => layers[layer]!.axis.gutter);
  const title = useSelector(frames, ({ layers }) => layers[layer]!.axis.title);
  const color = useInk(model.twoSided && lines.length === 1 ? lines[0]!.colour : colours.muted);
  const titleHeight = textSize * LINE_HEIGHT;
  const upright = textWidth(title, textSize) <= titleHeight;
  const titlePlace = {
    top: h / 2,
    [side]: titleHeight / 2 - gutter,
    transform: [{ rotate: upright ? '0deg' : '-90deg' }],
  };
  return (
    <>
      <Ticks
        frames={frames}
        layer={layer}
        side={side}
        w={w}
        textSize={textSize}
        color={color}
        hasGrid={layer === 0}
      />
      {model.twoSided && (
        <View style={[styles.spine, { [side]: -SPINE_WIDTH }]}>
          {lines.map(({ id, colour }) => (
            <View key={id} style={[styles.spinePart, { backgroundColor: colour }]} />
          ))}
        </View>
      )}
      {title !== '' && (
        <View style={[styles.title, titlePlace]}>
          <AxisText text={title} size={textSize} color={color} x={0} y={0} align="center" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', height: 1, backgroundColor: gridColours.line },
  moving: ownLayer,
  dark: { backgroundColor: gridColours.zero },
  spine: { position: 'absolute', top: 0, bottom: 0, width: SPINE_WIDTH, gap: 2, opacity: 0.4 },
  spinePart: { flex: 1, borderRadius: SPINE_WIDTH / 2 },
  title: { position: 'absolute', width: 1, height: 1 },
});
