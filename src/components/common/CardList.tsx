import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { column, space } from '../../constants/layout';
import { typography } from '../../constants/typography';

interface Props<Entry> {
  heading: string;
  entries: Entry[];
  keyOf: (entry: Entry) => string;
  renderEntry: (entry: Entry) => ReactElement;
  footer?: ReactElement;
  initialScrollIndex?: number;
  ref?: Ref<FlashListRef<Entry>>;
}

/** Cards under a heading that counts them. */
export function CardList<Entry>({
  heading,
  entries,
  keyOf,
  renderEntry,
  footer,
  initialScrollIndex,
  ref,
}: Props<Entry>) {
  return (
    <FlashList
      ref={ref}
      data={entries}
      initialScrollIndex={initialScrollIndex}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View style={styles.row}>{renderEntry(item)}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Text role="heading" style={[typography.heading, styles.row]}>
          {heading} ({entries.length})
        </Text>
      }
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.md },
  row: { ...column, paddingHorizontal: space.lg, paddingVertical: 6 },
});
