import { StyleSheet, Text } from 'react-native';

import { logColours } from '../../constants/colours';
import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';

/** Shows one line exactly as it is sent or received. */
export function Code({ text }: { text: string }) {
  return (
    <Text numberOfLines={1} style={styles.code}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  code: {
    ...typography.mono,
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: 6,
    fontSize: 12,
    color: logColours.received,
    backgroundColor: logColours.background,
  },
});
