import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { useSession } from '../context/SessionContext';
import { unsubscribeAll } from '../core/Emitter';
import { Observable } from '../core/Observable';
import { Metronome } from '../core/readings/Metronome';

const metronome = new Metronome();

/** Numbers that change faster than this, five times a second, can't be read. */
export const NUMBER_BEATS = 6;

export interface FeedPlan<Value> {
  /** The ids whose samples call for a new value. */
  ids: readonly string[];
  /** The least time between values, in thirtieths of a second. */
  beats: number;
  read: () => Value;
  /** Whether `value` goes out of date by itself, with no new sample. */
  drifts?: (value: Value) => boolean;
}

/** A value that is kept fresh while its screen is in front. `plan` has to be memoised. */
export function useFeed<Value>(plan: FeedPlan<Value>): Observable<Value> {
  const { readings } = useSession();
  const inFront = useIsFocused();
  const feed = useMemo(() => new Observable(plan.read()), [plan]);

  useEffect(() => {
    if (!inFront) return;
    const task = {
      beats: plan.beats,
      run: () => {
        feed.set(plan.read());
        return plan.drifts?.(feed.get()) ?? false;
      },
    };
    const wake = () => metronome.wake(task);
    const subscriptions = plan.ids.map((id) => readings.subscribe(id, wake));
    wake();
    return unsubscribeAll([...subscriptions, () => metronome.cancel(task)]);
  }, [plan, feed, inFront, readings]);

  return feed;
}

/** Renders again only when the part of `feed` that `select` gives is another. */
export const usePart = <Value, Part>(feed: Observable<Value>, select: (value: Value) => Part) =>
  useSyncExternalStore(feed.subscribe, () => select(feed.get()));
