import { itemColours } from '../../../constants/colours';
import type { ItemDefinition } from '../definition';
import { ThumbnailBar, ThumbnailDisc } from '../parts/thumbnails';
import { SliderForm, SliderMoreForm } from './SliderForm';
import { SliderView } from './SliderView';

export const slider: ItemDefinition<'slider'> = {
  title: 'Slider',
  summary: 'Sends a number from a range, such as a speed',
  icon: 'tune-variant',
  defaults: (serial) => ({
    props: {
      sendId: `sl${serial}`,
      min: 0,
      max: 255,
      step: 1,
      value: 0,
      vertical: false,
      trackColor: itemColours.teal,
      thumbColor: itemColours.white,
      autoReturn: false,
      labelExpr: '{v}',
      followDevice: true,
    },
  }),
  View: SliderView,
  Form: SliderForm,
  MoreForm: SliderMoreForm,
  Thumbnail: (item) => (
    <>
      <ThumbnailBar
        item={item}
        color={item.props.trackColor}
        share={0.16}
        vertical={item.props.vertical}
      />
      <ThumbnailDisc item={item} color={item.props.trackColor} share={0.5} />
    </>
  ),
};
