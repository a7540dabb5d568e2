import { itemColours } from '../../../constants/colours';
import type { ItemDefinition } from '../definition';
import { ThumbnailBar } from '../parts/thumbnails';
import { LevelForm } from './LevelForm';
import { LevelView } from './LevelView';

export const level: ItemDefinition<'level'> = {
  title: 'Level indicator',
  summary: 'Shows a reading as a bar, such as a battery’s charge',
  icon: 'battery-70',
  defaults: (serial) => ({
    label: 'Level',
    props: {
      listenId: `lv${serial}`,
      min: 0,
      max: 100,
      barColor: itemColours.green,
      vertical: false,
      labelExpr: '{v}',
    },
  }),
  View: LevelView,
  Form: LevelForm,
  Thumbnail: (item) => (
    <ThumbnailBar
      item={item}
      color={item.props.barColor}
      share={0.34}
      vertical={item.props.vertical}
    />
  ),
};
