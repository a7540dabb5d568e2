import type { PairedDevice, SerialLink } from '../device/SerialLink';
import { messageOf } from '../errors';
import { Observable } from '../Observable';
import type { LinkWriter } from '../protocol/LinkWriter';
import type { Timer, Timers } from '../Timers';

export const RETRY_DELAYS_MS = [2000, 4000, 8000];

export type Phase = 'disconnected' | 'connecting' | 'connected' | 'error';

export interface ConnectionState {
  phase: Phase;
  device: PairedDevice | null;
  /** Why it is not connected, unless the user chose that. */
  reason: string | null;
  /** The latest reason, which outlasts a reconnect. */
  lastError: string | null;
  /** The retry that is awaited or under way, counting from 1. */
  retry: number | null;
}

export interface ConnectionHost {
  autoReconnect(): boolean;
  createWriter(address: string, onFailure: (reason: string) => void): LinkWriter;
  /** The last moment at which a command counts as made with no link. */
  beforeOpen(): void;
  onOpen(address: string): void;
  onData(chunk: string): void;
  /** The user is closing the link. This is the last moment at which a command is sent. */
  beforeClose(): void;
  /** The link was lost or closed, and takes no more commands. */
  onEnd(): void;
}

/** A socket is `draining` after Back or Disconnect, while the last stops are being repeated. */
type Socket =
  | { status: 'closed' }
  | { status: 'opening'; earlyChunks: string[] }
  | { status: 'open' | 'draining'; writer: LinkWriter };

const CLOSED: Socket = { status: 'closed' };

const IDLE: ConnectionState = {
  phase: 'disconnected',
  device: null,
  reason: null,
  lastError: null,
  retry: null,
};

/** Owns the socket: connecting, loss, retries and closing. */
export class Connection {
  readonly state = new Observable(IDLE);

  private socket = CLOSED;
  /** Counts attempts, so that the result of one that was given up is ignored. */
  private attempt = 0;
  private closing: Promise<void> | null = null;
  private retryTimer?: Timer;

  constructor(
    private readonly link: SerialLink,
    private readonly host: ConnectionHost,
    private readonly timers: Timers,
  ) {}

  /** Takes commands while the link is open, and is null at any other time. */
  get writer(): LinkWriter | null {
    return this.socket.status === 'open' ? this.socket.writer : null;
  }

  connect(device: PairedDevice): void {
    this.closeSocket();
    this.update({ device, reason: null, retry: null, phase: 'connecting' });
    void this.open(device);
  }

  /** Responds at once, though the socket stays open for the last stops. Never retried. */
  disconnect(): void {
    this.closeSocket();
    this.update({ phase: 'disconnected', reason: null, retry: null });
  }

  /** Disconnects, and forgets the device and its errors. */
  reset(): void {
    this.closeSocket();
    this.state.set(IDLE);
  }

  /** What a draining socket receives belongs to an interface or device that the user has left. */
  receive(chunk: string): void {
    if (this.socket.status === 'opening') this.socket.earlyChunks.push(chunk);
    else if (this.socket.status === 'open') this.host.onData(chunk);
  }

  /** The link was found to be gone, by its own event or by a write that failed. */
  lose(reason: string): void {
    const { socket } = this;
    if (socket.status === 'closed') return;
    this.socket = CLOSED;
    if (socket.status === 'open') this.host.onEnd();
    if (socket.status !== 'opening') socket.writer.abort();
    if (socket.status === 'draining') return;
    this.awaitClose(this.link.disconnect());
    this.fail(reason);
  }

  private async open({ address }: PairedDevice): Promise<void> {
    const attempt = ++this.attempt;
    const earlyChunks: string[] = [];
    if (this.closing) await this.closing;
    if (attempt !== this.attempt) return;
    this.socket = { status: 'opening', earlyChunks };
    try {
      await this.link.connect(address);
    } catch (error) {
      if (attempt === this.attempt) this.lose(messageOf(error));
    }
    if (attempt !== this.attempt) return;
    this.host.beforeOpen();
    const writer = this.host.createWriter(address, (reason) => this.lose(reason));
    this.socket = { status: 'open', writer };
    this.host.onOpen(address);
    this.update({ phase: 'connected', reason: null, retry: null });
    earlyChunks.forEach((chunk) => this.receive(chunk));
  }

  private fail(reason: string): void {
    this.attempt += 1;
    const { device, retry: failedRetry } = this.state.get();
    const retry = (failedRetry ?? 0) + 1;
    const delay = RETRY_DELAYS_MS[retry - 1];
    const failure = { reason, lastError: reason, retry: null };
    if (!device || !this.host.autoReconnect()) this.update({ ...failure, phase: 'error' });
    else if (delay === undefined) this.update({ ...failure, phase: 'disconnected' });
    else {
      this.retryTimer = this.timers.after(delay, () => {
        this.update({ phase: 'connecting' });
        void this.open(device);
      });
      this.update({ ...failure, phase: 'error', retry });
    }
  }

  private closeSocket(): void {
    const { socket } = this;
    this.attempt += 1;
    this.retryTimer?.cancel();
    const disconnect = () => {
      this.socket = CLOSED;
      return this.link.disconnect();
    };
    if (socket.status === 'opening') this.awaitClose(disconnect());
    if (socket.status !== 'open') return;
    this.host.beforeClose();
    this.socket = { ...socket, status: 'draining' };
    this.host.onEnd();
    this.awaitClose(socket.writer.drain().then(disconnect));
  }

  /** Holds the next attempt back until `closed` resolves. */
  private awaitClose(closed: Promise<void>): void {
    this.closing = closed.then(() => {
      this.closing = null;
    });
  }

  private update(change: Partial<ConnectionState>): void {
    this.state.set({ ...this.state.get(), ...change });
  }
}
