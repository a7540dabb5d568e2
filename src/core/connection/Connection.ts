import type { Timer, Timers } from '../Timers';
import type { PairedDevice, SerialLink } from '../device/SerialLink';
import { messageOf } from '../errors';
import { Observable } from '../Observable';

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
  onOpen(address: string): void;
  onLost(): void;
  /** The socket closes once this resolves. */
  beforeClose(): Promise<void>;
}

const IDLE: ConnectionState = {
  phase: 'disconnected',
  device: null,
  reason: null,
  lastError: null,
  retry: null,
};

/** The connection state machine: connecting, loss, retries and closing. */
export class Connection {
  readonly state = new Observable(IDLE);

  /** Bumped to disown whatever attempt is under way. */
  private attempt = 0;
  /** True also while the socket lingers after Disconnect, for the last stops. */
  private socketOpen = false;
  private closing: Promise<void> | null = null;
  private retryTimer?: Timer;

  constructor(
    private readonly link: SerialLink,
    private readonly host: ConnectionHost,
    private readonly timers: Timers,
  ) {}

  /** Whether data that arrives now belongs to the connection that the user wants. */
  get receiving(): boolean {
    const { phase } = this.state.get();
    return phase === 'connected' || (phase === 'connecting' && !this.closing);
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

  /** The link was found to be gone, by its own event or by a write that failed. */
  lose(reason: string): void {
    const wanted = this.receiving;
    if (!wanted && !this.socketOpen) return;
    this.socketOpen = false;
    this.host.onLost();
    if (!wanted) return;
    this.close(this.link.disconnect());
    this.fail(reason);
  }

  private async open({ address }: PairedDevice): Promise<void> {
    const attempt = ++this.attempt;
    try {
      if (this.closing) await this.closing;
      if (attempt === this.attempt) await this.link.connect(address);
    } catch (error) {
      if (attempt === this.attempt) this.fail(messageOf(error));
    }
    if (attempt !== this.attempt) return;
    this.socketOpen = true;
    this.host.onOpen(address);
    this.update({ phase: 'connected', reason: null, retry: null });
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
    this.attempt += 1;
    this.retryTimer?.cancel();
    if (!this.receiving) return;
    const disconnect = () => {
      this.socketOpen = false;
      return this.link.disconnect();
    };
    const lastWrites = this.host.beforeClose();
    this.close(this.socketOpen ? lastWrites.then(disconnect) : disconnect());
  }

  /** Holds the next attempt back until `closed` resolves. */
  private close(closed: Promise<void>): void {
    this.closing = closed.then(() => {
      this.closing = null;
    });
  }

  private update(change: Partial<ConnectionState>): void {
    this.state.set({ ...this.state.get(), ...change });
  }
}
