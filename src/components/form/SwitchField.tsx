import { useState } from 'react';
import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';

import { type Binding, Row, type RowProps } from './Row';

export function SwitchField({ field, ...row }: RowProps & { field: Binding<boolean> }) {
  // The switch is small, so the whole row takes the tap. Screen readers get only the switch.
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => field.set(!field.value)}>
      <Row {...row}>
        <Switch aria-label={row.label} value={field.value === true} onValueChange={field.set} />
      </Row>
    </Pressable>
  );
}

interface OptionProps<Value> extends RowProps {
  field: Binding<Value | null>;
  whenOn: Value;
}

/** Switches a field between null and a value. Switching it on again brings back what it held. */
export function OptionSwitch<Value>({ field, whenOn, ...row }: OptionProps<Value>) {
  const [kept, setKept] = useState<Value | null>(null);
  const set = (on: boolean) => {
    if (!on) setKept(field.value);
    field.set(on ? (kept ?? whenOn) : null);
  };
  return <SwitchField {...row} field={{ value: field.value !== null, set }} />;
}
