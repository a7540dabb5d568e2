import { StyleSheet, View } from 'react-native';

import { space } from '../../../constants/layout';
import { floatingPlace, type Obstacle } from '../../../core/panel/floatingPlace';
import { canvasOf, overlaps, scaleToFit, type Size } from '../../../core/panel/geometry';
import { ioOf } from '../../../core/panel/itemIo';
import type { Item, ItemOf } from '../../../core/panel/itemSchema';
import type { Panel } from '../../../core/panel/schema';
import { useKeyboardHeight } from '../../../hooks/useKeyboardHeight';
import { useSize } from '../../../hooks/useSize';
import { ExactValueStrip } from './ExactValueStrip';

/** The strip fills the width of an upright phone. */
const WIDTH = 432;
const STOP_WEIGHT = 10_000;

/** How bad it is to cover an item. Any button may be the one that stops the machine. */
function weightOf(item: Item, slider: Item): number {
  const { sends, listensFor } = ioOf(item);
  if (sends?.kind === 'messages') return sends.mode === 'stop' ? STOP_WEIGHT : 100;
  if (listensFor.some(({ plotted }) => plotted)) return 20;
  return item.id === slider.id ? 10 : 1;
}

function obstaclesIn(area: Size, panel: Panel, slider: Item): (Obstacle & { item: Item })[] {
  const canvas = canvasOf(panel);
  const scale = scaleToFit(canvas, area);
  return panel.items.map((item) => ({
    x: area.w / 2 + (item.x - canvas.w / 2) * scale,
    y: area.h / 2 + (item.y - canvas.h / 2) * scale,
    w: item.w * scale,
    h: item.h * scale,
    weight: weightOf(item, slider),
    item,
  }));
}

/** Where the strip goes, and a Stop button that the strip or the keyboard then covers, if any. */
function arrange(size: Size, area: Size, keyboard: number, panel: Panel, slider: Item) {
  const obstacles = obstaclesIn(area, panel, slider);
  const free = { ...area, h: area.h - keyboard };
  const place = floatingPlace(size, free, obstacles);
  const covered = obstacles.find(
    (obstacle) =>
      obstacle.weight === STOP_WEIGHT &&
      (overlaps(obstacle, { ...place, ...size }) || obstacle.y + obstacle.h / 2 > free.h),
  );
  return { style: { left: place.x, top: place.y }, coveredStop: covered?.item };
}

interface Props {
  panel: Panel;
  slider: ItemOf<'slider'>;
  onClose: () => void;
}

/** Floats the strip over the canvas, above the keyboard, where it hides the least. It is not a modal. */
export function ExactValue({ panel, slider, onClose }: Props) {
  const [area, measureArea] = useSize();
  const [size, measureStrip] = useSize();
  const keyboard = useKeyboardHeight();
  const arranged = area && size && arrange(size, area, keyboard, panel, slider);
  return (
    <View style={styles.layer} onLayout={measureArea}>
      <View
        collapsable={false}
        style={[styles.floating, arranged?.style ?? styles.unplaced]}
        onLayout={measureStrip}
      >
        <ExactValueStrip
          key={slider.id}
          panel={panel}
          slider={slider}
          coveredStop={arranged?.coveredStop}
          onClose={onClose}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  floating: { position: 'absolute', width: WIDTH, maxWidth: '100%', padding: space.xs },
  unplaced: { opacity: 0 },
});
