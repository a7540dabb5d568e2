import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { useSession } from '../context/SessionContext';
import { unsubscribeAll } from '../core/Emitter';
import { Observable } from '../core/Observable';

/** A number that changes more often than this can't be read. */
export const NUMBER_INTERVAL_MS = 200;

export interface FeedPlan<Value> {
  /** The value is read again when one of these ids has a new reading or becomes stale. */
  ids: readonly string[];
  /** The least time between two values. */
  intervalMs: number;
  read: () => Value;
  /** Whether `value` goes out of date by itself, with no new reading. */
  needsRefresh?: (value: Value) => boolean;
}

/** A value that is kept fresh while its screen is in front. `plan` has to be memoised. */
export function useFeed<Value>(plan: FeedPlan<Value>): Observable<Value> {
  const { readings } = useSession();
  const inFront = useIsFocused();
  const feed = useMemo(() => new Observable(plan.read()), [plan]);

  useEffect(() => {
    const { ids, intervalMs, read, needsRefresh } = plan;
    if (!inFront || (ids.length === 0 && !needsRefresh?.(feed.get()))) return;
    const { scheduler } = readings;
    const task = {
      intervalMs,
      run: () => {
        const now = performance.now();
        feed.set(read());
        if (needsRefresh?.(feed.get())) return scheduler.schedule(task);
        const staleTimes = ids.map((id) => readings.staleAt(id)).filter((time) => time > now);
        scheduler.schedule(task, Math.min(...staleTimes));
      },
    };
    const refresh = () => scheduler.schedule(task);
    const subscriptions = ids.map((id) => readings.subscribe(id, refresh));
    refresh();
    return unsubscribeAll([...subscriptions, () => scheduler.cancel(task)]);
  }, [plan, feed, inFront, readings]);

  return feed;
}

/** Renders again only when the part of `feed` that `select` returns has changed. */
export const useSelector = <Value, Part>(feed: Observable<Value>, select: (value: Value) => Part) =>
  useSyncExternalStore(feed.subscribe, () => select(feed.get()));
