import { colours } from '../../../constants/colours';
import type { ItemDefinition } from '../definition';
import { ThumbnailDisc } from '../parts/thumbnails';
import { TiltForm, TiltMoreForm } from './TiltForm';
import { TiltView } from './TiltView';

export const tilt: ItemDefinition<'tilt'> = {
  title: 'Tilt control',
  summary: 'Sends two numbers as you tilt the phone',
  icon: 'axis-arrow',
  defaults: (serial) => ({
    label: 'Tilt',
    props: {
      sendIdX: `tx${serial}`,
      sendIdY: `ty${serial}`,
      axisX: 'roll',
      rangeDeg: 30,
      min: -100,
      max: 100,
      rateHz: 20,
    },
  }),
  View: TiltView,
  Form: TiltForm,
  MoreForm: TiltMoreForm,
  Thumbnail: (item) => (
    <>
      <ThumbnailDisc item={item} color={colours.muted} share={0.8} faint />
      <ThumbnailDisc item={item} color={colours.faint} share={0.28} />
    </>
  ),
};
