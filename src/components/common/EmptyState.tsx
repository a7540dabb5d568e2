import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { colours } from '../../constants/colours';
import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  hint: string;
}

/** Fills a screen that has nothing to list. Its children are what to do next. */
export function EmptyState({ icon, title, hint, children }: PropsWithChildren<Props>) {
  const short = useWindowDimensions().height < 480;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Icon name={icon} size={short ? 56 : 88} color={colours.faint} />
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      <Text style={[styles.hint, short && styles.wideHint]}>{hint}</Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  title: { ...typography.title, textAlign: 'center' },
  hint: { ...typography.hint, maxWidth: 360, paddingHorizontal: space.sm, textAlign: 'center' },
  wideHint: { maxWidth: 640 },
  actions: { alignItems: 'center', gap: space.sm, marginTop: space.md },
});
