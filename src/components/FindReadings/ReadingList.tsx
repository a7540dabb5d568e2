import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { column, space } from '../../constants/layout';
import { Button } from '../common/Button';
import { ReadingCard } from './ReadingCard';
import type { Choice, ReadingChoice } from './useFindings';

const MAX_WAITING_IDS = 8;
const DRAW_DISTANCE = 600;

interface Props {
  readings: ReadingChoice[];
  waitingIds: string[];
  header: ReactElement;
  onChange: (key: string, choice: Choice) => void;
}

/** The readings that recur. Numbers from banners and replies are behind a button, if there are both. */
export function ReadingList({ readings, waitingIds, header, onChange }: Props) {
  const [showAll, setShowAll] = useState(false);
  const main = readings.filter(({ recurs, ticked }) => recurs || (ticked && !showAll));
  const others = readings.filter((reading) => !main.includes(reading));
  const anyRecurs = readings.some(({ recurs }) => recurs);
  const folded = anyRecurs && !showAll && others.length > 0;
  const listed = anyRecurs ? [...main, ...(showAll ? others : [])] : readings;
  const takenIds = new Set(readings.filter(({ ticked }) => ticked).map(({ id }) => id));
  const waitingIdsFor = (reading: ReadingChoice) =>
    waitingIds.filter((id) => id === reading.id || !takenIds.has(id)).slice(0, MAX_WAITING_IDS);
  return (
    <FlashList
      data={listed}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <ReadingCard
            // The list reuses its rows, and would hand a focused id field to another reading.
            key={item.key}
            reading={item}
            waitingIds={waitingIdsFor(item)}
            onChange={(choice) => onChange(item.key, choice)}
          />
        </View>
      )}
      ListHeaderComponent={<View style={styles.row}>{header}</View>}
      ListFooterComponent={
        folded ? (
          <View style={styles.row}>
            <Button
              kind="quiet"
              icon="chevron-down"
              label={`Other numbers (${others.length})`}
              onPress={() => setShowAll(true)}
            />
          </View>
        ) : null
      }
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  row: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
