import type { Display, Rotation } from '../src/core/device/Display';
import type { Unsubscribe } from '../src/core/Emitter';
import { Observable } from '../src/core/Observable';
import type { Orientation } from '../src/core/panel/schema';

/** A lock is only a request, as on a large screen: the display turns when `turn` says so. */
export class FakeDisplay implements Display {
  /** How many haptic ticks were asked for. */
  ticks = 0;

  private readonly angle = new Observable<Rotation>(0);
  private readonly lock = new Observable<Orientation | null>(null);
  private readonly wakeLocks = new Set<symbol>();

  readonly onRotate = this.angle.subscribe;
  readonly onLockChange = this.lock.subscribe;

  get turned(): Rotation {
    return this.angle.get();
  }

  get locked(): Orientation | null {
    return this.lock.get();
  }

  get awake(): boolean {
    return this.wakeLocks.size > 0;
  }

  turn(rotation: Rotation): void {
    this.angle.set(rotation);
  }

  lockOrientation(orientation: Orientation | null): void {
    this.lock.set(orientation);
  }

  rotation(): Promise<Rotation> {
    return Promise.resolve(this.turned);
  }

  keepAwake(): Unsubscribe {
    const wakeLock = Symbol();
    this.wakeLocks.add(wakeLock);
    return () => void this.wakeLocks.delete(wakeLock);
  }

  tick(): void {
    this.ticks += 1;
  }
}
