import { Polyline } from 'react-native-svg';

import { LINE_COLOURS } from '../../../constants/plot';
import type { ItemDefinition } from '../definition';
import { PlotForm } from './PlotForm';
import { PlotMoreForm } from './PlotMoreForm';
import { PlotView } from './PlotView';

const THUMBNAIL_STEPS = Array.from({ length: 13 }, (_, step) => step / 12);

export const plot: ItemDefinition<'plot'> = {
  title: 'Plot',
  summary: 'Draws up to four readings over time',
  icon: 'chart-line',
  defaults: (serial) => ({
    props: {
      listenIds: [`p${serial}`],
      lineColors: LINE_COLOURS.slice(0, 1),
      windowSec: 30,
      yMin: null,
      yMax: null,
      labelExpr: '{v}',
    },
  }),
  View: PlotView,
  Form: PlotForm,
  MoreForm: PlotMoreForm,
  Thumbnail: ({ w, h, props }) =>
    props.lineColors.map((colour, line) => (
      <Polyline
        key={line}
        points={THUMBNAIL_STEPS.map(
          (t) => `${w * (0.1 + t * 0.8)},${h * (0.5 + Math.sin(t * 9 + line * 2) * 0.26)}`,
        ).join(' ')}
        fill="none"
        stroke={colour}
        strokeWidth={Math.min(w, h) * 0.06}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    )),
};
