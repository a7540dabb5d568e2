import { itemColours } from '../../../constants/colours';
import { plainDecimal } from '../../../core/numbers';
import type { ItemDefinition } from '../definition';
import { ThumbnailDisc } from '../parts/thumbnails';
import { LedForm } from './LedForm';
import { LedView } from './LedView';

export const led: ItemDefinition<'led'> = {
  title: 'LED',
  summary: 'Lights up when a reading reaches a threshold',
  icon: 'led-on',
  size: { w: 88, h: 80 },
  minSize: { w: 48, h: 48 },
  defaults: (serial) => ({
    props: {
      listenId: `led${serial}`,
      onColor: itemColours.red,
      offColor: itemColours.grey,
      threshold: 1,
    },
  }),
  wire: ({ listenId, threshold }) => ({ listensFor: [`${listenId} ${plainDecimal(threshold)}`] }),
  View: LedView,
  Form: LedForm,
  Thumbnail: (item) => <ThumbnailDisc item={item} color={item.props.onColor} share={0.55} />,
};
