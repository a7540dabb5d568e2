import { Controls } from '../controls/Controls';
import type { Services } from '../device/Services';
import { unsubscribeAll, type Unsubscribe } from '../Emitter';
import type { Panel } from '../panel/schema';
import type { Command } from '../protocol/commands';
import { LinkWriter } from '../protocol/LinkWriter';
import { PendingStops } from '../protocol/PendingStops';
import { Receiver } from '../protocol/Receiver';
import { Traffic } from '../protocol/Traffic';
import { ReadingsStore } from '../readings/ReadingsStore';
import { SentValues } from '../storage/SentValues';
import { TiltDriver } from '../tilt/TiltDriver';
import { Timers } from '../Timers';
import { Connection } from './Connection';

type SessionServices = Pick<Services, 'link' | 'lifecycle' | 'tilt' | 'display' | 'storage'>;

/**
 * Wires the link to the open interface. There is one for the app's life, because an interface's last
 * stops are still going out after its screen has closed.
 */
export class Session {
  readonly readings = new ReadingsStore();
  readonly traffic = new Traffic();
  readonly receiver = new Receiver(this.readings, this.traffic);
  readonly controls: Controls;
  readonly connection: Connection;
  readonly tilt: TiltDriver;

  private readonly timers = new Timers();
  private readonly stops = new PendingStops();
  private readonly sentValues: SentValues;
  private appInFront = true;
  private runInFront = false;
  /** When this socket last received anything, also while it was draining. */
  private heardAt = -Infinity;

  constructor(private readonly services: SessionServices) {
    this.sentValues = new SentValues(services.storage, this.timers);
    this.controls = new Controls(this, this.stops, this.sentValues, this.timers);
    this.tilt = new TiltDriver(services, this.controls);
    this.connection = new Connection(
      services.link,
      {
        autoReconnect: () => this.panel.autoReconnect,
        createWriter: (address, onFailure) => this.createWriter(address, onFailure),
        beforeOpen: () => {
          this.tilt.interrupt('connected');
          this.controls.letGo();
        },
        onOpen: (address) => {
          this.readings.linkOpened(performance.now());
          this.receiver.linkOpened(performance.now());
          this.controls.linkOpened(address);
          this.configureWriter();
        },
        onData: (chunk) => this.receiver.push(chunk, performance.now()),
        beforeClose: () => this.controls.letGo(),
        onEnd: () => {
          this.controls.linkEnded();
          this.receiver.linkEnded();
          this.readings.linkEnded(performance.now());
        },
      },
      this.timers,
    );
  }

  get writer(): LinkWriter | null {
    return this.connection.writer;
  }

  /** Run is in front of the user. Only then are touches and the heartbeat sent. */
  get inFront(): boolean {
    return this.appInFront && this.runInFront;
  }

  /** Listens to the device until the result is called. */
  start(): Unsubscribe {
    const { link, lifecycle } = this.services;
    void this.sentValues.load().then(() => this.controls.publishAll());
    return unsubscribeAll([
      link.onData((chunk) => {
        this.heardAt = performance.now();
        this.timers.runOverdue();
        this.connection.receive(chunk);
      }),
      link.onDisconnect((reason) => this.connection.lose(reason)),
      this.receiver.onLine((line) => this.controls.received(line)),
      lifecycle.onFrontChange((inFront) => {
        this.appInFront = inFront;
        this.setRunInFront(this.runInFront);
        this.timers.runOverdue();
        this.sentValues.save();
      }),
    ]);
  }

  /** Takes on the interface that is open: at first, and after each edit. */
  configure(panel: Panel): void {
    this.controls.configure(panel);
    this.readings.configure(panel);
    this.receiver.configure(panel);
    this.configureWriter();
  }

  setRunInFront(inFront: boolean): void {
    this.runInFront = inFront;
    if (!this.inFront) this.controls.letGo();
    this.configureWriter();
  }

  /**
   * Lets go of every control, then runs `leave`. Rendering another screen holds up any write that is
   * waiting, so `leave` waits briefly for the stops to be handed to the link.
   */
  leaveRun(leave: () => void): void {
    this.controls.letGo();
    if (this.writer) this.writer.afterWaitingWrites(leave);
    else leave();
  }

  /** Leaves the interface: disconnects, and forgets its traffic. */
  close(): void {
    this.connection.reset();
    this.controls.close();
    this.receiver.reset();
  }

  private get panel() {
    return this.controls.protocol.panel;
  }

  private configureWriter(): void {
    this.writer?.configure(this.panel, this.inFront);
  }

  private createWriter(address: string, onFailure: (reason: string) => void): LinkWriter {
    const { id: panelId, baudRate } = this.panel;
    const write = (bytes: string) => {
      this.traffic.recordWrite(bytes, performance.now());
      return this.services.link.write(bytes);
    };
    const onWritten = (command: Command) => {
      this.sentValues.record(address, command.remembered);
      if (command.kind !== 'move') this.sentValues.save();
      this.controls.written(command);
      if (command.mark && this.writer) this.readings.mark(command.mark, performance.now());
    };
    const onLost = () => this.sentValues.linkLost(address);
    const onClosed = () => this.sentValues.linkClosed(address, this.heardAt);
    const host = { write, onWritten, onFailure, onLost, onClosed };
    this.heardAt = -Infinity;
    return new LinkWriter({ panelId, address }, baudRate, host, this.stops, this.timers);
  }
}
