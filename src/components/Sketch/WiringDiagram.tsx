import { StyleSheet, Text, View } from 'react-native';

import { colours } from '../../constants/colours';
import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import type { Board } from '../../core/sketch/boards';

/** The wires must stay in one row, so their text follows the system's text size only this far. */
const TEXT_SCALE = 1.15;

/** The module's pins in a row, each above the pin of the board that it goes to. */
export function WiringDiagram({ wires }: Pick<Board, 'wires'>) {
  const spoken = wires.map(([from, to]) => `Module ${from} to ${to}`).join(', ');
  return (
    <View accessible role="img" aria-label={spoken} style={styles.wires}>
      <View style={styles.ends}>
        <Text maxFontSizeMultiplier={TEXT_SCALE} style={styles.end}>
          Module
        </Text>
        <Text maxFontSizeMultiplier={TEXT_SCALE} style={styles.end}>
          Board
        </Text>
      </View>
      {wires.map(([from, to, through]) => (
        <View key={from} style={styles.wire}>
          <Text maxFontSizeMultiplier={TEXT_SCALE} style={[styles.pin, styles.modulePin]}>
            {from}
          </Text>
          <View style={styles.line} />
          {through !== undefined && (
            <Text maxFontSizeMultiplier={TEXT_SCALE} style={styles.part}>
              {through}
            </Text>
          )}
          <View style={styles.line} />
          <Text maxFontSizeMultiplier={TEXT_SCALE} style={[styles.pin, styles.boardPin]}>
            {to}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wires: { flexDirection: 'row', gap: space.xs },
  ends: { justifyContent: 'space-between', paddingRight: space.xs },
  end: { ...typography.caption, paddingVertical: space.xs },
  wire: { flexGrow: 1 },
  part: {
    ...typography.caption,
    alignSelf: 'center',
    paddingHorizontal: space.xs,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colours.action,
    color: colours.header,
  },
  line: {
    flexGrow: 1,
    width: 2,
    minHeight: 5,
    alignSelf: 'center',
    backgroundColor: colours.action,
  },
  pin: {
    ...typography.caption,
    overflow: 'hidden',
    padding: space.xs,
    borderRadius: 6,
    fontWeight: '700',
    textAlign: 'center',
  },
  modulePin: { color: colours.header, backgroundColor: colours.actionTint },
  boardPin: { color: colours.onDark, backgroundColor: colours.header },
});
