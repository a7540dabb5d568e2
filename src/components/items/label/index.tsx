import type { ItemDefinition } from '../definition';
import { ThumbnailBar } from '../parts/thumbnails';
import { LabelForm } from './LabelForm';
import { LabelView } from './LabelView';

export const label: ItemDefinition<'label'> = {
  title: 'Label',
  summary: 'Shows fixed text, or a reading in words',
  icon: 'format-text',
  defaults: () => ({ textSize: 20, props: { listenId: null } }),
  View: LabelView,
  Form: LabelForm,
  Thumbnail: (item) => <ThumbnailBar item={item} color={item.labelColor} share={0.16} />,
};
