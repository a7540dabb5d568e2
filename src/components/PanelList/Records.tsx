import type { FlashListRef } from '@shopify/flash-list';
import { sort } from 'd3-array';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { FAB } from 'react-native-paper';

import { space } from '../../constants/layout';
import { isPanel, type StoredRecord } from '../../core/storage/PanelStore';
import { CardList } from '../common/CardList';
import { RecordCard } from './RecordCard';
import type { ListActions } from './useListActions';

const FAB_HEIGHT = 56;

interface Props {
  records: StoredRecord[];
  actions: ListActions;
}

/** The saved interfaces, the last edited first, with any that can't be read at the end. */
export function Records({ records, actions }: Props) {
  const sorted = useMemo(
    () => sort(records, (record) => (isPanel(record) ? -Date.parse(record.updatedAt) : Infinity)),
    [records],
  );
  const list = useRef<FlashListRef<StoredRecord>>(null);
  const newestId = sorted[0]?.id;
  useEffect(() => list.current?.scrollToTop({ animated: true }), [newestId]);

  return (
    <>
      <CardList
        ref={list}
        heading="Interfaces"
        entries={sorted}
        keyOf={({ id }) => id}
        renderEntry={(record) => <RecordCard record={record} actions={actions} />}
        footer={<View style={styles.clearOfFab} />}
      />
      <FAB icon="plus" label="New" onPress={actions.create} style={styles.fab} />
    </>
  );
}

const styles = StyleSheet.create({
  fab: { position: 'absolute', right: space.lg, bottom: space.lg, borderRadius: FAB_HEIGHT / 2 },
  clearOfFab: { height: FAB_HEIGHT + space.lg },
});
