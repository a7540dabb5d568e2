import { StyleSheet, Text, View } from 'react-native';

import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { type BoardId, BOARDS } from '../../core/sketch/boards';
import { Notice } from '../common/Notice';
import { Section, SwitchField } from '../form';
import { Choice } from '../form/ChoiceField';
import type { SketchState } from './useSketch';
import { WiringDiagram } from './WiringDiagram';

const BOARD_OPTIONS = Object.entries(BOARDS).map(([id, { title }]) => ({
  value: id as BoardId,
  label: title,
}));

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
        {wires.length > 0 && <WiringDiagram wires={wires} />}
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
});
