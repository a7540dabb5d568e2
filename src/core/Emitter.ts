export type Unsubscribe = () => void;

/** Ends several subscriptions as one. */
export function unsubscribeAll(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** One event and its listeners. */
export class Emitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  get listenerCount(): number {
    return this.listeners.size;
  }

  readonly subscribe = (listener: (event: Event) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(event: Event): void {
    this.listeners.forEach((listener) => listener(event));
  }
}
