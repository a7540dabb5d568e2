import type { Lifecycle } from '../src/core/device/Lifecycle';
import { Emitter } from '../src/core/Emitter';

export class FakeLifecycle implements Lifecycle {
  private readonly changes = new Emitter<boolean>();
  readonly onFrontChange = this.changes.subscribe;

  /** Reports even a value that hasn't changed, as Android does. */
  set(inFront: boolean): void {
    this.changes.emit(inFront);
  }
}
