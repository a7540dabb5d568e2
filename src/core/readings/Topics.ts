import { Emitter, type Unsubscribe } from '../Emitter';

/** Listeners by key. A key is held only while something listens for it. */
export class Topics {
  private readonly emitters = new Map<string, Emitter>();

  get size(): number {
    return this.emitters.size;
  }

  subscribe(key: string, listener: () => void): Unsubscribe {
    const emitter = this.emitters.get(key) ?? new Emitter();
    this.emitters.set(key, emitter);
    const unsubscribe = emitter.subscribe(listener);
    return () => {
      unsubscribe();
      if (this.emitters.get(key)?.listenerCount === 0) this.emitters.delete(key);
    };
  }

  emit(key: string): void {
    this.emitters.get(key)?.emit();
  }

  emitAll(): void {
    this.emitters.forEach((emitter) => emitter.emit());
  }
}
