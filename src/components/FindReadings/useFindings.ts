import { useCallback, useState } from 'react';

import { useSession } from '../../context/SessionContext';
import { idError } from '../../core/findReadings/confirmReadings';
import { findReadings, type FoundReading } from '../../core/findReadings/findReadings';
import { usePolled } from '../../hooks/usePolled';

const REFRESH_MS = 400;

export interface Choice {
  ticked?: boolean;
  id?: string;
}

export interface ReadingChoice extends FoundReading {
  ticked: boolean;
  error: string | undefined;
}

/** The live proposals, with what the user has ticked and typed laid over them. */
export function useFindings() {
  const { receiver } = useSession();
  const read = useCallback(() => findReadings(receiver, performance.now()), [receiver]);
  const findings = usePolled(read, REFRESH_MS);
  const [choices, setChoices] = useState<ReadonlyMap<string, Choice>>(new Map());

  const edited = findings.readings.map((reading) => ({
    ...reading,
    ticked: reading.recurs,
    ...choices.get(reading.key),
  }));
  const chosen = edited.filter(({ ticked }) => ticked);
  const readings = edited.map((reading): ReadingChoice => ({
    ...reading,
    error: reading.ticked ? idError(reading, chosen, findings) : undefined,
  }));
  const choose = (key: string, choice: Choice) =>
    setChoices((old) => new Map(old).set(key, { ...old.get(key), ...choice }));
  const typed = [...choices.values()].some(({ id }) => id !== undefined);
  return { findings, readings, chosen, typed, choose };
}
