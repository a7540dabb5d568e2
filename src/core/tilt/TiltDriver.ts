import type { Controls } from '../controls/Controls';
import type { Services } from '../device/Services';
import { Emitter, type Unsubscribe } from '../Emitter';
import { Observable } from '../Observable';
import type { ItemOf } from '../panel/itemSchema';
import { FLAT, onScreenAxes, tiltValues } from './pose';
import { PoseFilter } from './PoseFilter';

/** Why tilt went off when the user had not asked for that: a new link, or a turn of the display. */
export type TiltInterruption = 'connected' | 'rotated';

/** Run's tilt toggle. While it is on, the accelerometer holds a touch on every tilt control. */
export class TiltDriver {
  readonly on = new Observable(false);
  /** Relative to the pose at switching on. */
  readonly pose = new Observable(FLAT);
  readonly interrupted = new Emitter<TiltInterruption>();

  private cleanups: Unsubscribe[] = [];

  constructor(
    private readonly services: Pick<Services, 'tilt' | 'display'>,
    private readonly controls: Controls,
  ) {}

  async switchOn(items: ItemOf<'tilt'>[]): Promise<void> {
    const { controls, services } = this;
    this.switchOff();
    items.forEach(({ id }) => controls.begin(id));
    const states = items.map(({ id }) => controls.states.of(id));
    const checkTouches = () => states.some((state) => state.get().touched) || this.switchOff();
    const cleanups = [
      ...states.map((state) => state.subscribe(checkTouches)),
      ...items.map((item) => () => controls.letGo(item.id)),
      services.display.onRotate(() => this.interrupt('rotated')),
    ];
    this.cleanups = cleanups;
    checkTouches();
    const rotation = await services.display.rotation().catch((error: unknown) => {
      this.switchOff();
      throw error;
    });
    if (this.cleanups !== cleanups) return;

    const filter = new PoseFilter();
    this.on.set(true);
    cleanups.push(
      services.tilt.subscribe((sample) => {
        const pose = filter.next(onScreenAxes(sample, rotation));
        if (!pose) return;
        this.pose.set(pose);
        items.forEach(({ id, props }) => controls.move(id, tiltValues(props, pose)));
      }),
    );
  }

  switchOff(): void {
    const { cleanups } = this;
    this.cleanups = [];
    cleanups.forEach((cleanup) => cleanup());
    this.pose.set(FLAT);
    this.on.set(false);
  }

  /** Switches off, and says why if it was on. */
  interrupt(reason: TiltInterruption): void {
    if (this.cleanups.length === 0) return;
    this.switchOff();
    this.interrupted.emit(reason);
  }
}
