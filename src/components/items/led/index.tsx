import { itemColours } from '../../../constants/colours';
import type { ItemDefinition } from '../definition';
import { ThumbnailDisc } from '../parts/thumbnails';
import { LedForm } from './LedForm';
import { LedView } from './LedView';

export const led: ItemDefinition<'led'> = {
  title: 'LED',
  summary: 'Lights up when a reading reaches a threshold',
  icon: 'led-on',
  defaults: (serial) => ({
    props: {
      listenId: `led${serial}`,
      onColor: itemColours.red,
      offColor: itemColours.grey,
      threshold: 1,
    },
  }),
  View: LedView,
  Form: LedForm,
  Thumbnail: (item) => <ThumbnailDisc item={item} color={item.props.onColor} share={0.55} />,
};
