import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import { colours } from '../../constants/colours';
import type { Item } from '../../core/panel/itemSchema';
import { backToFront } from '../../core/panel/stacking';
import { wireExampleOf } from '../../core/panel/wireExamples';
import type { OverlayProps } from '../../hooks/useOverlay';
import { CardList } from '../common/CardList';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { definitionOf } from '../items/registry';

interface Props extends OverlayProps {
  items: Item[];
  /** The index of the row at the top. The sheet opens there, and reports where it was left. */
  firstRow: number;
  onLeave: (firstRow: number) => void;
  onOpen: (item: Item) => void;
  onRaise: (item: Item) => void;
}

/** Reaches any item, even one that is covered, and is how a screen reader gets to their properties. */
export function ItemsSheet({ items, firstRow, onLeave, onOpen, onRaise, ...overlay }: Props) {
  const frontToBack = backToFront(items).reverse();
  const list = useRef<FlashListRef<Item>>(null);
  const { visible } = overlay;
  useEffect(() => {
    if (!visible && list.current) onLeave(list.current.getFirstVisibleIndex());
  }, [visible, onLeave]);

  const renderItem = (item: Item) => {
    const { icon, title } = definitionOf(item.type);
    const { verb, lines } = wireExampleOf(item);
    const name = item.label.trim().replace(/\s+/g, ' ') || title;
    const raise = () => {
      overlay.onClose();
      onRaise(item);
    };
    return (
      <ListRow
        lead={icon}
        title={name}
        detail={`${title} · ${verb} ${lines.join(', ')}`}
        onPress={() => onOpen(item)}
      >
        <IconButton
          icon="flip-to-front"
          label={`Bring ${name} to the front`}
          color={colours.action}
          disabled={item === frontToBack[0]}
          onPress={raise}
        />
      </ListRow>
    );
  };
  return (
    <Sheet {...overlay} title="All items" tall>
      <CardList
        ref={list}
        initialScrollIndex={firstRow > 0 ? Math.min(firstRow, items.length - 1) : undefined}
        heading="From front to back"
        entries={frontToBack}
        keyOf={({ id }) => id}
        renderEntry={renderItem}
      />
    </Sheet>
  );
}
