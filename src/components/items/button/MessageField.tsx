import { type ComponentProps, useState } from 'react';

import { LinesField } from '../../form';

const withoutEmptyLines = (text: string) => text.split('\n').filter(Boolean).join('\n');

/** A button's message. An empty line stays on screen while the user types, but is not saved. */
export function MessageField({ field, ...row }: ComponentProps<typeof LinesField>) {
  const [typed, setTyped] = useState('');
  const set = (text: string) => {
    setTyped(text);
    field.set(withoutEmptyLines(text));
  };
  const value = withoutEmptyLines(typed) === field.value ? typed : field.value;
  return <LinesField {...row} placeholder="Nothing" field={{ ...field, value, set }} />;
}
