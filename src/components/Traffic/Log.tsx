import { useState } from 'react';
import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { logColours } from '../../constants/colours';
import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import type { TrafficFilter, TrafficLine } from '../../core/protocol/Traffic';
import { useConnected } from '../../hooks/useConnection';
import { PillButton } from '../common/PillButton';
import { LOG_LINE_HEIGHT, LogLine } from './LogLine';
import { useFollowEnd } from './useFollowEnd';

const NARROW = 380;

const NOT_CONNECTED = 'No lines yet. Connect to see what the device sends.';
const NO_LINES: Record<TrafficFilter, string> = {
  all: 'The device has sent nothing yet. Type a command, or close this sheet and use a control.',
  text: 'No text yet. The sketch’s menus and messages appear here, without its readings.',
};

interface Props {
  filter: TrafficFilter;
  /** Oldest first. */
  lines: TrafficLine[];
  following: boolean;
  onFollow: (following: boolean) => void;
}

export function Log({ filter, lines, following, onFollow }: Props) {
  const connected = useConnected();
  const [clockOffset] = useState(() => Date.now() - performance.now());
  const { width, height } = useWindowDimensions();
  const scrolling = useFollowEnd(following, onFollow);
  // A busy link replaces every line at each refresh, so only a screenful is drawn until it is paused.
  const screenful = Math.ceil(height / LOG_LINE_HEIGHT);
  const drawn = following ? lines.slice(-screenful) : lines;
  return (
    <View style={styles.log}>
      <ScrollView
        {...scrolling}
        testID="log"
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.lines}
      >
        {drawn.map((line, index) => (
          <LogLine
            key={drawn.length - index}
            line={line}
            detailed={filter === 'all'}
            narrow={width < NARROW}
            clockOffset={clockOffset}
          />
        ))}
        {lines.length === 0 && (
          <Text style={styles.empty}>{connected ? NO_LINES[filter] : NOT_CONNECTED}</Text>
        )}
      </ScrollView>
      {!following && (
        <View style={styles.follow}>
          <PillButton label="Show new lines" onPress={() => onFollow(true)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  log: { flex: 1 },
  lines: { paddingVertical: space.sm },
  empty: {
    ...typography.hint,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    color: logColours.time,
  },
  follow: { position: 'absolute', right: space.xs, bottom: 0 },
});
