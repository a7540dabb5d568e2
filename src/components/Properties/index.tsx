import { type PropsWithChildren, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { colours } from '../../constants/colours';
import { formSchemaOf } from '../../core/panel/formSchema';
import { isVertical, type Item } from '../../core/panel/itemSchema';
import type { Panel } from '../../core/panel/schema';
import { useDraft } from '../../hooks/useDraft';
import { useFramesSinceMount } from '../../hooks/useFramesSinceMount';
import type { OverlayProps } from '../../hooks/useOverlay';
import { IconButton } from '../common/IconButton';
import { FormSheet } from '../form';
import { definitionOf } from '../items/registry';
import { CopyNotice } from './CopyNotice';
import { adjustDependentFields } from './dependentFields';
import { ItemPreview } from './ItemPreview';
import { LabelSection } from './LabelSection';
import { PreviewLayout, SIDE_BY_SIDE_WIDTH } from './PreviewLayout';
import { hasInvisibleText } from './textContrast';
import { TextSection } from './TextSection';

interface Props extends OverlayProps {
  panel: Panel;
  item: Item;
  /** Duplicate has just made the item. */
  isCopy: boolean;
  onSave: (item: Item) => void;
  onDuplicate: (item: Item) => void;
  onDelete: (item: Item) => void;
}

const schemaOf = (panel: Panel) =>
  formSchemaOf(panel).refine((item) => !hasInvisibleText(item), {
    path: ['labelColor'],
    error: 'can’t be seen on this item’s background',
  });

/** The sheet starts to slide in with its top part, and these fields are rendered meanwhile. */
function AfterFirstPaint({ children }: PropsWithChildren) {
  return useFramesSinceMount(2) === 2 ? children : null;
}

export function PropertiesSheet({
  panel,
  item,
  isCopy,
  onSave,
  onDuplicate,
  onDelete,
  ...overlay
}: Props) {
  const { title, Form, MoreForm } = definitionOf(item.type);
  const schema = useMemo(() => schemaOf(panel), [panel]);
  const draft = useDraft(schema, item, adjustDependentFields);
  const { root } = draft;
  /** An item that changes direction swaps its width and height. */
  const sized = (edited: Item) =>
    isVertical(edited) === isVertical(item) ? edited : { ...edited, w: item.h, h: item.w };
  const edited = sized(draft.lastValid);

  const beside = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
  const preview = (
    <ItemPreview item={edited} previewed={draft.previewed} panel={panel} fill={beside} />
  );
  const finishWith = (action: (item: Item) => void) => () => {
    overlay.onClose();
    action(edited);
  };

  return (
    <FormSheet
      {...overlay}
      title={title}
      draft={draft}
      onSave={() => onSave(edited)}
      actions={
        <>
          <IconButton
            icon="content-copy"
            label="Duplicate"
            color={colours.action}
            disabled={draft.problems > 0}
            onPress={finishWith(onDuplicate)}
          />
          <IconButton
            icon="trash-can-outline"
            label="Delete item"
            color={colours.danger}
            onPress={finishWith(onDelete)}
          />
        </>
      }
    >
      <PreviewLayout
        preview={preview}
        beside={beside}
        notice={isCopy && <CopyNotice item={root} panel={panel} />}
      >
        <LabelSection item={root} />
        <AfterFirstPaint>
          <Form props={root.at('props')} panel={panel} itemId={item.id} />
          <TextSection item={root} />
          {MoreForm && <MoreForm props={root.at('props')} panel={panel} itemId={item.id} />}
        </AfterFirstPaint>
      </PreviewLayout>
    </FormSheet>
  );
}
