import { Timers } from '../Timers';
import type { Services } from '../device/Services';
import { unsubscribeAll, type Unsubscribe } from '../Emitter';
import type { Panel } from '../panel/schema';
import { Receiver } from '../protocol/Receiver';
import { Sender } from '../protocol/Sender';
import { Traffic } from '../protocol/Traffic';
import { toBytes } from '../protocol/utf8';
import { ReadingsStore } from '../readings/ReadingsStore';
import { TiltDriver } from '../tilt/TiltDriver';
import { Connection } from './Connection';

type SessionServices = Pick<Services, 'link' | 'lifecycle' | 'tilt' | 'display'>;

/**
 * Wires the link to the open interface. There is one for the app's life, because an interface's last
 * stops are still going out after its screen has closed.
 */
export class Session {
  readonly readings = new ReadingsStore();
  readonly traffic = new Traffic();
  readonly receiver = new Receiver(this.readings, this.traffic);
  readonly controls: Sender;
  readonly connection: Connection;
  readonly tilt: TiltDriver;

  private readonly timers = new Timers();
  private autoReconnect = false;
  private appInFront = true;
  private runInFront = false;

  constructor(private readonly services: SessionServices) {
    const { link } = services;
    this.controls = new Sender(
      {
        write: (text) => {
          this.traffic.recordWrite(toBytes(text), performance.now());
          return link.write(text);
        },
        onFailure: (reason) => this.connection.lose(reason),
      },
      this.timers,
    );
    this.connection = new Connection(
      link,
      {
        autoReconnect: () => this.autoReconnect,
        onOpen: (address) => {
          this.readings.linkOpened(performance.now());
          this.receiver.linkOpened(performance.now());
          this.controls.linkOpened(address);
        },
        onLost: () => {
          this.controls.linkLost();
          this.receiver.linkEnded();
          this.readings.linkEnded(performance.now());
        },
        beforeClose: () => {
          const finished = this.controls.finish();
          this.receiver.linkEnded();
          this.readings.linkEnded(performance.now());
          return finished;
        },
      },
      this.timers,
    );
    this.tilt = new TiltDriver(services, this.controls);
  }

  /** Listens to the device until the result is called. */
  start(): Unsubscribe {
    const { link, lifecycle } = this.services;
    return unsubscribeAll([
      link.onData((chunk) => {
        const now = performance.now();
        this.controls.deviceHeard();
        this.timers.runOverdue(now);
        if (this.connection.receiving) this.receiver.push(chunk, now);
      }),
      link.onDisconnect((reason) => this.connection.lose(reason)),
      lifecycle.onFrontChange((inFront) => {
        this.appInFront = inFront;
        this.setRunInFront(this.runInFront);
        this.timers.runOverdue();
      }),
    ]);
  }

  /** Takes on the interface that is open: at first, and after each edit. */
  configure(panel: Panel): void {
    this.autoReconnect = panel.autoReconnect;
    this.controls.configure(panel);
    this.readings.configure(panel);
    this.receiver.configure(panel);
  }

  setRunInFront(inFront: boolean): void {
    this.runInFront = inFront;
    this.controls.setForeground(inFront && this.appInFront);
  }

  /** Leaves the interface: disconnects, and forgets its readings and traffic. */
  close(): void {
    this.connection.reset();
    this.controls.forgetWritten();
    this.readings.listenFor([], []);
    this.receiver.reset();
  }
}
