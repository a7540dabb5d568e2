import { Emitter } from './Emitter';

/** A value that can be watched, in the shape that `useSyncExternalStore` takes. */
export class Observable<Value> {
  private readonly changes = new Emitter<Value>();
  readonly subscribe = this.changes.subscribe;

  constructor(private value: Value) {}

  readonly get = (): Value => this.value;

  set(value: Value): void {
    if (value === this.value) return;
    this.value = value;
    this.changes.emit(value);
  }
}
