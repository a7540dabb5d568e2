import { sort } from 'd3-array';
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
  // Each reading keeps the place that it was first listed in, so that no card moves under a finger.
  const [places] = useState(() => new Map<string, number>());
  const read = useCallback(() => {
    const found = findReadings(receiver, performance.now());
    found.readings.forEach(({ key }) => places.set(key, places.get(key) ?? places.size));
    return { ...found, readings: sort(found.readings, ({ key }) => places.get(key)) };
  }, [receiver, places]);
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
