import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colours } from '../../constants/colours';
import { HEADER_HEIGHT, space, TOUCH_TARGET } from '../../constants/layout';
import { HeaderTitle } from './HeaderParts';
import { IconButton } from './IconButton';
import { Mark } from './Mark';
import { SaveFailure } from './SaveFailure';

interface Props {
  /** It is plain text, or an element that fills the middle of the header. */
  title: ReactNode;
  /** Without it, the header shows the app's logo in place of Back. */
  onBack?: () => void;
  actions?: ReactNode;
  /** The screen reports a failed save itself, because its content must never move. */
  ownNotices?: boolean;
}

/** The frame of every screen: the solid header, over content that is clear of the system bars. */
export function Page({ title, onBack, actions, ownNotices, children }: PropsWithChildren<Props>) {
  return (
    <View style={styles.page}>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
        <View style={styles.bar}>
          <View style={styles.lead}>
            {onBack ? (
              <IconButton icon="arrow-left" label="Back" onPress={onBack} />
            ) : (
              <Mark size={28} />
            )}
          </View>
          <View style={styles.middle}>
            {typeof title === 'string' ? <HeaderTitle text={title} /> : title}
          </View>
          {actions}
        </View>
      </SafeAreaView>
      <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.content}>
        {!ownNotices && <SaveFailure />}
        <View style={styles.content}>{children}</View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.page },
  header: { backgroundColor: colours.header },
  bar: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  lead: { width: TOUCH_TARGET, alignItems: 'center' },
  middle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xs,
  },
  content: { flex: 1 },
});
