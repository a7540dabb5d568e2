import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colours, logColours } from '../../constants/colours';
import { RADIUS } from '../../constants/layout';
import type { TrafficFilter } from '../../core/protocol/Traffic';
import type { OverlayProps } from '../../hooks/useOverlay';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { Choice } from '../form/ChoiceField';
import { Log } from './Log';
import { SendField } from './SendField';
import { TrafficSummary } from './TrafficSummary';
import { type TrafficSnapshot, useTrafficSnapshot } from './useTrafficSnapshot';

/** From this width, the summary stands beside the log. */
const WIDE = 560;

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'text', label: 'Text' },
] as const;

/** A terminal for the link. It also says why a line changed no item. */
export function TrafficSheet(overlay: OverlayProps) {
  const wide = useWindowDimensions().width >= WIDE;
  const live = useTrafficSnapshot();
  const [filter, setFilter] = useState<TrafficFilter>('all');
  const [paused, setPaused] = useState<TrafficSnapshot | null>(null);
  const shown = paused ?? live;
  const follow = (following: boolean) => setPaused(following ? null : shown);
  const actions = (
    <>
      <View style={styles.filter}>
        <Choice label="Lines to show" options={FILTERS} field={{ value: filter, set: setFilter }} />
      </View>
      <IconButton
        icon={paused ? 'play' : 'pause'}
        label={paused ? 'Resume' : 'Pause'}
        color={colours.action}
        onPress={() => follow(paused !== null)}
      />
    </>
  );
  return (
    <Sheet {...overlay} title="Traffic" tall actions={actions}>
      <View style={[styles.body, wide && styles.wideBody]}>
        {filter === 'all' && (
          <ScrollView tabIndex={0} style={wide ? styles.wideSummary : styles.summary}>
            <TrafficSummary snapshot={live} />
          </ScrollView>
        )}
        <View style={[styles.terminal, wide && filter === 'all' && styles.wideTerminal]}>
          <Log
            key={filter}
            filter={filter}
            lines={shown.lines[filter]}
            following={paused === null}
            onFollow={follow}
          />
          <SendField wide={wide} onSent={() => follow(true)} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filter: { minWidth: 112 },
  body: { flex: 1 },
  wideBody: { flexDirection: 'row' },
  // With the keyboard open, the summary gives up its room first.
  summary: { flexGrow: 0, flexShrink: 100, maxHeight: '45%' },
  wideSummary: { flexGrow: 0, width: '38%' },
  terminal: { flexGrow: 1, flexShrink: 1, flexBasis: 260, backgroundColor: logColours.background },
  wideTerminal: { overflow: 'hidden', borderTopLeftRadius: RADIUS },
});
