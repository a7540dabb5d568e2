import type { ItemDefinition } from '../definition';
import { ThumbnailBar } from '../parts/thumbnails';
import { LabelForm } from './LabelForm';
import { LabelView, SAMPLE_READING } from './LabelView';

export const label: ItemDefinition<'label'> = {
  title: 'Label',
  summary: 'Shows fixed text, or a reading in words',
  icon: 'format-text',
  size: { w: 128, h: 80 },
  minSize: { w: 48, h: 32 },
  defaults: () => ({ textSize: 20, props: { listenId: null } }),
  wire: ({ listenId }) => ({
    listensFor: listenId === null ? [] : [`${listenId} ${SAMPLE_READING}`],
  }),
  View: LabelView,
  Form: LabelForm,
  Thumbnail: (item) => <ThumbnailBar item={item} color={item.labelColor} share={0.16} />,
};
