import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colours } from '../../constants/colours';
import { space } from '../../constants/layout';
import { formSchemaOf } from '../../core/panel/formSchema';
import { canvasOf, keepInside, overlaps } from '../../core/panel/geometry';
import { isVertical, type Item } from '../../core/panel/itemSchema';
import { findPlace } from '../../core/panel/placement';
import type { Panel } from '../../core/panel/schema';
import { useDraft } from '../../hooks/useDraft';
import type { OverlayProps } from '../../hooks/useOverlay';
import { useSize } from '../../hooks/useSize';
import { IconButton } from '../common/IconButton';
import { ColourField, FormScroll, FormSheet, NumberField, Section, TextField } from '../form';
import { definitionOf, minSizeOf } from '../items/registry';
import { ItemPreview } from './ItemPreview';

/** The preview stays in sight beside the form from this width, or above it from this height. */
const PINNED = { width: 560, height: 520 };

interface Props extends OverlayProps {
  panel: Panel;
  item: Item;
  onSave: (item: Item) => void;
  onDuplicate: (item: Item) => void;
  onDelete: (item: Item) => void;
}

/** An item that changes direction takes its box round with it, to free space if it needs that. */
function turnedRound(item: Item, panel: Panel): Item {
  const turned = keepInside({ ...item, w: item.h, h: item.w }, canvasOf(panel));
  const others = panel.items.filter(({ id }) => id !== item.id);
  if (!others.some((other) => overlaps(turned, other))) return turned;
  return { ...turned, ...findPlace(turned, minSizeOf(turned), others, canvasOf(panel)) };
}

export function PropertiesSheet({ panel, item, onSave, onDuplicate, onDelete, ...overlay }: Props) {
  const { title, Form, MoreForm } = definitionOf(item.type);
  const schema = useMemo(() => formSchemaOf(panel), [panel]);
  const draft = useDraft(schema, item);
  const { root, lastValid } = draft;
  const edited = useMemo(
    () => (isVertical(lastValid) === isVertical(item) ? lastValid : turnedRound(lastValid, panel)),
    [lastValid, item, panel],
  );

  const window = useWindowDimensions();
  const [room, onLayout] = useSize();
  const beside = window.width >= PINNED.width;
  const pinned = beside || (room?.h ?? window.height) >= PINNED.height;
  const preview = <ItemPreview item={edited} panel={panel} fill={beside} />;
  const finishWith = (action: (item: Item) => void) => () => {
    onSave(edited);
    action(edited);
    overlay.onClose();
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
      <View style={[styles.body, beside && styles.columns]} onLayout={onLayout}>
        {pinned && <View style={beside ? styles.side : styles.top}>{preview}</View>}
        <FormScroll>
          {!pinned && preview}
          <Form props={root.at('props')} panel={panel} itemId={item.id} />
          <Section icon="format-text" title="Text">
            <TextField label="Label" stacked prose field={root.at('label')} />
            <NumberField label="Text size" hint="8 to 48" field={root.at('textSize')} />
            <ColourField label="Text colour" field={root.at('labelColor')} />
          </Section>
          {MoreForm && <MoreForm props={root.at('props')} panel={panel} itemId={item.id} />}
        </FormScroll>
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  columns: { flexDirection: 'row' },
  side: { width: '40%', paddingLeft: space.lg, paddingBottom: space.lg },
  top: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
