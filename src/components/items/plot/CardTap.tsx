import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../../constants/layout';
import type { Rect } from '../../../core/panel/geometry';
import { Tap } from '../../common/Tap';
import { Box } from '../parts/Box';

interface Props {
  rect: Rect;
  label: string;
  /** Without it, the children are only shown. */
  onPress: (() => void) | null;
}

export function CardTap({ rect, label, onPress, children }: PropsWithChildren<Props>) {
  return (
    <Box rect={rect} style={!onPress && styles.inert}>
      {onPress ? (
        <Tap label={label} onPress={onPress} style={styles.tap}>
          {children}
        </Tap>
      ) : (
        children
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  tap: { flex: 1, borderRadius: RADIUS },
  inert: { alignItems: 'center', justifyContent: 'center' },
});
