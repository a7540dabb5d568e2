import { plainDecimal } from '../../core/numbers';
import { Section, SwitchField } from '../form';
import { Row } from '../form/Row';
import { itemNames } from './itemNames';
import type { SketchState } from './useSketch';

const STOPS = 'Stop when the phone goes silent';

function heartbeatNote({ generated: { heartbeat, silenceMs }, changesHeartbeat }: SketchState) {
  if (silenceMs !== null) {
    return changesHeartbeat
      ? ` Share turns on the heartbeat that this needs: “${heartbeat?.message}” every ${heartbeat?.everyMs} ms.`
      : ' The heartbeat that this needs is on.';
  }
  return changesHeartbeat
    ? ` Share changes the heartbeat to “${heartbeat?.message}”, so that the sketch can tell it from other messages.`
    : '';
}

function SafetyRow(state: SketchState) {
  const { example, generated, stopOnSilence } = state;
  if (example) return <Row label="It stops when the phone goes silent" hint={example.onSilence} />;
  if (!generated.canRest) {
    const hint =
      'This sketch has no Stop button and no control that returns, so a lost link changes nothing.';
    return <Row label="Everything keeps its last value" hint={hint + heartbeatNote(state)} />;
  }
  const hint =
    generated.silenceMs === null
      ? 'With this off, a motor keeps running if the phone goes out of range.'
      : `After ${plainDecimal(generated.silenceMs / 1000)} s of silence, the sketch acts as if you had let go and tapped any Stop button.`;
  return <SwitchField label={STOPS} hint={hint + heartbeatNote(state)} field={stopOnSilence} />;
}

export function SafetySection(state: SketchState) {
  const notStopped = state.example ? [] : state.generated.notStopped;
  return (
    <Section icon="heart-pulse" title="Safety">
      <SafetyRow {...state} />
      {notStopped.length > 0 && (
        <Row
          label={`Not stopped: ${itemNames(notStopped)}`}
          hint="If such a control runs a motor, add the message that stops it to a Stop button."
        />
      )}
    </Section>
  );
}
