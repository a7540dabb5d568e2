import { Emitter } from '../Emitter';
import type { Values } from '../protocol/commands';
import type { SentValues } from '../storage/SentValues';

/**
 * - `current`: it was commanded or reported since the link opened.
 * - `edited`: it was current, and then a control on its id was edited.
 * - `remembered`: it was sent on an earlier link or in another format, so the device may not hold it.
 * - `doubted`: it was sent on an earlier link, and may never have arrived.
 */
export type ValueStatus = 'current' | 'edited' | 'remembered' | 'doubted';

export interface KnownValue {
  value: string;
  status: ValueStatus;
}

/** Each id's one current value, whatever set it. Until it is set, it is what the device was last sent. */
export class ControlValues {
  /** Gives the id whose value or status has changed. */
  readonly changed = new Emitter<string>();

  private readonly values = new Map<string, KnownValue>();
  private device: string | null = null;

  constructor(
    private readonly sent: SentValues,
    private readonly storageKeyOf: (id: string) => string,
  ) {}

  /** The address of the device whose values these are. */
  get address(): string | null {
    return this.device;
  }

  /** Goes back to what the device at `address` was last sent. It notifies nobody. */
  reset(address: string | null): void {
    this.device = address;
    this.values.clear();
  }

  readonly get = (id: string): KnownValue | undefined => {
    const sent =
      this.device === null ? undefined : this.sent.get(this.device, this.storageKeyOf(id));
    return (
      this.values.get(id) ??
      (sent && { value: sent.value, status: sent.doubted ? 'doubted' : 'remembered' })
    );
  };

  set(values: Values): void {
    const changes = [...values].filter(([id, value]) => {
      const known = this.values.get(id);
      return known?.value !== value || known.status !== 'current';
    });
    changes.forEach(([id, value]) => this.values.set(id, { value, status: 'current' }));
    changes.forEach(([id]) => this.changed.emit(id));
  }

  /** The device has said that it holds these. */
  setReported(values: Values): void {
    const remembered = new Map([...values].map(([id, value]) => [this.storageKeyOf(id), value]));
    if (this.device !== null) this.sent.record(this.device, remembered);
    this.set(values);
  }

  /** The higher it is, the later the device was sent a new value for the id. */
  readonly rankOf = (id: string): number =>
    this.device === null ? -1 : this.sent.rankOf(this.device, this.storageKeyOf(id));

  /** Gives a value that was set on this link, or else `value`, a status that is no better than before. */
  lowerStatus(id: string, status: Exclude<ValueStatus, 'current'>, value?: string): void {
    const known = this.values.get(id);
    if (status === 'edited' && known?.status !== 'current') return;
    const kept = known?.value ?? value;
    if (kept !== undefined) this.values.set(id, { value: kept, status });
  }
}
