import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { colours } from '../../constants/colours';
import { card, space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  hint: string;
  /** Sets it apart from a background that is not plain. */
  onCard?: boolean;
}

/** Fills a screen that has nothing to list. Its children are what to do next. */
export function EmptyState({ icon, title, hint, onCard, children }: PropsWithChildren<Props>) {
  const short = useWindowDimensions().height < 480;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={[styles.column, onCard && styles.card]}>
        <Icon name={icon} size={short || onCard ? 56 : 88} color={colours.faint} />
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
        <Text style={[styles.hint, short && styles.wideHint]}>{hint}</Text>
        {children !== undefined && <View style={styles.actions}>{children}</View>}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
  },
  column: { maxWidth: '100%', alignItems: 'center', gap: space.sm },
  card: { ...card, padding: space.lg },
  title: { ...typography.title, textAlign: 'center' },
  hint: { ...typography.hint, maxWidth: 360, paddingHorizontal: space.sm, textAlign: 'center' },
  wideHint: { maxWidth: 640 },
  actions: { alignItems: 'center', gap: space.sm, marginTop: space.md },
});
