import { type PropsWithChildren, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { column, space } from '../../constants/layout';
import { RevealContext } from './invalidFields';

/** The scrolling part of a form. Its children are sections. */
export function FormScroll({ children }: PropsWithChildren) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((row: View, done: () => void) => {
    if (!content.current) return;
    row.measureLayout(content.current, (_x, y) => {
      scroll.current?.scrollTo({ y: Math.max(0, y - space.sm), animated: false });
      done();
    });
  }, []);
  return (
    <ScrollView ref={scroll} style={styles.scroll} keyboardShouldPersistTaps="handled">
      <View ref={content} testID="form" collapsable={false} style={styles.sections}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  sections: { ...column, gap: space.lg, padding: space.lg, paddingTop: space.sm },
});
