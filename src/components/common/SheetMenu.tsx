import { Children, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '../../constants/layout';
import { Sheet, type SheetProps } from './Sheet';

/** A sheet of a few cards to choose from, in two columns where there is room. */
export function SheetMenu({ children, ...sheet }: PropsWithChildren<SheetProps>) {
  return (
    <Sheet {...sheet}>
      <ScrollView contentContainerStyle={styles.cards}>
        {Children.map(children, (child) => (
          <View style={styles.cell}>{child}</View>
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cards: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: space.lg,
    paddingTop: space.xs,
  },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
