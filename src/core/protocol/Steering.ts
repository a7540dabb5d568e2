import { Emitter, unsubscribeAll, type Unsubscribe } from '../Emitter';
import { Observable } from '../Observable';
import type { Channel } from './channels';
import type { Sender } from './Sender';
import type { Touch } from './LinkWriter';

/** A slider or joystick on screen: what it shows, under a finger and after it. */
export class Steering {
  readonly shown: Observable<string[]>;
  /** With no finger on it, the thumb belongs at these values. */
  readonly settled = new Emitter<string[]>();

  private touching = false;
  private touch: Touch | null = null;

  constructor(
    private readonly controls: Sender,
    private readonly channel: Channel,
  ) {
    this.shown = new Observable(channel.start);
  }

  /** Keeps it showing what the device was last told, until the result is called. */
  follow(): Unsubscribe {
    const { controls, channel } = this;
    const showSent = () => {
      this.end();
      this.settle(controls.lastWritten(channel) ?? channel.start);
    };
    showSent();
    return unsubscribeAll([
      controls.lifted.subscribe(showSent),
      controls.wrote.subscribe((key) => key === channel.key && !this.touching && showSent()),
    ]);
  }

  readonly begin = (): void => {
    this.touching = true;
  };

  /** A touch's first values go even if they are on show already, since the device may have others. */
  readonly move = (values: string[]): void => {
    if (!this.touching || (this.touch && values.join() === this.shown.get().join())) return;
    this.touch ??= this.controls.steer(this.channel);
    this.touch.move?.(values);
    this.shown.set(values);
  };

  readonly end = (): void => {
    const { touch } = this;
    this.touching = false;
    this.touch = null;
    touch?.release();
    this.settle((touch && this.channel.rest) ?? this.shown.get());
  };

  private settle(values: string[]): void {
    this.shown.set(values);
    this.settled.emit(values);
  }
}
