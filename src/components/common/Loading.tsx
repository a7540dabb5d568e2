import { ActivityIndicator, StyleSheet } from 'react-native';

import { colours } from '../../constants/colours';

export function Loading({ label }: { label: string }) {
  return (
    <ActivityIndicator aria-label={label} size="large" color={colours.action} style={styles.fill} />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
