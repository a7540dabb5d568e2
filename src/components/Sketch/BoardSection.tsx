import { StyleSheet, Text, View } from 'react-native';

import { colours } from '../../constants/colours';
import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { type Board, type BoardId, BOARDS } from '../../core/sketch/boards';
import { Notice } from '../common/Notice';
import { Section, SwitchField } from '../form';
import { Choice } from '../form/ChoiceField';
import type { SketchState } from './useSketch';

const BOARD_OPTIONS = Object.entries(BOARDS).map(([id, { title }]) => ({
  value: id as BoardId,
  label: title,
}));

/** The module's pins in a row, each above the pin of the board that it goes to. */
function Wires({ wires }: Pick<Board, 'wires'>) {
  const spoken = wires.map(([from, to]) => `Module ${from} to ${to}`).join(', ');
  return (
    <View accessible role="img" aria-label={spoken} style={styles.wires}>
      <View style={styles.ends}>
        <Text style={styles.end}>Module</Text>
        <Text style={styles.end}>Board</Text>
      </View>
      {wires.map(([from, to, through]) => (
        <View key={from} style={styles.wire}>
          <Text style={[styles.pin, styles.modulePin]}>{from}</Text>
          <View style={styles.line} />
          {through !== undefined && <Text style={styles.part}>{through}</Text>}
          <View style={styles.line} />
          <Text style={[styles.pin, styles.boardPin]}>{to}</Text>
        </View>
      ))}
    </View>
  );
}

export function BoardSection({ board, generated, offeredExample, wantsExample }: SketchState) {
  const { summary, wires, wiringNotes } = BOARDS[board.value];
  return (
    <Section icon="chip" title="Board and wiring">
      <View style={styles.row}>
        <Choice label="Board" options={BOARD_OPTIONS} field={board} />
        {generated.warnings.map((warning) => (
          <Notice key={warning} tint="waiting" icon="alert-outline" text={warning} />
        ))}
        <Text style={typography.body}>{summary}</Text>
        {wires.length > 0 && <Wires wires={wires} />}
        <Text style={typography.hint}>{wiringNotes.join(' ')}</Text>
      </View>
      {offeredExample && (
        <SwitchField
          label={`Full ${offeredExample.name} sketch`}
          hint="It drives the example’s motors and sensors. Turn this off for a sketch to fill in."
          field={wantsExample}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md, paddingVertical: space.md },
  wires: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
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
