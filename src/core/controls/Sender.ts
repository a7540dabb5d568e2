import { DEFAULT_LINK_SETTINGS } from '../panel/schema';
import type { Command, WireLine } from '../protocol/commands';
import type { LinkWriter } from '../protocol/LinkWriter';
import type { PendingStops } from '../protocol/PendingStops';
import type { Control, ValueControl } from './Control';
import type { ControlValues } from './ControlValues';
import { PanelProtocol, type SendingPanel } from './PanelProtocol';
import { shownValueOf } from './shownValues';

export const NO_PANEL: SendingPanel = { ...DEFAULT_LINK_SETTINGS, id: '', items: [] };

/** Takes the open interface's commands to the link. With no link, it keeps only their stops. */
export class Sender {
  private current = new PanelProtocol(NO_PANEL);

  constructor(
    private readonly link: { readonly writer: LinkWriter | null },
    private readonly values: ControlValues,
    private readonly stops: PendingStops,
  ) {}

  get protocol(): PanelProtocol {
    return this.current;
  }

  get online(): boolean {
    return this.link.writer !== null;
  }

  configure(panel: SendingPanel): void {
    this.current = new PanelProtocol(panel);
    this.stops.revise(panel.id, this.protocol.currentStop);
    this.link.writer?.keepRepeatsOf(this.protocol.currentStop);
  }

  /** What a control writes for the current values of `ids`. */
  valueLines(control: ValueControl, ids: string[]): WireLine[] {
    const { protocol, values } = this;
    return protocol.valueLines(control, ids, (id) => shownValueOf(id, protocol, values.get));
  }

  send(command: Command): void {
    if (command.lines.length === 0 && command.sets.size === 0) return;
    const { writer } = this.link;
    const { address } = this.values;
    this.values.set(command.sets);
    if (writer) writer.send(command);
    else if (address) this.stops.add({ panelId: this.protocol.panel.id, address }, command);
  }

  /** Sends a moving control's values, or a held button's press, when the item's turn comes. */
  offer(control: Control): void {
    const intervalMs =
      control.kind === 'values'
        ? Math.max(this.protocol.panel.throttleMs, control.sampleMs ?? 0)
        : 0;
    this.link.writer?.offer(control.itemId, () => this.moveOf(control), intervalMs);
  }

  withdraw({ itemId }: Control): void {
    this.link.writer?.withdraw(itemId);
  }

  isWaiting(id: string): boolean {
    return this.link.writer?.waiting.some(({ sets }) => sets.has(id)) ?? false;
  }

  /** Starts a new link with the stops that the last one may have lost. */
  resendStops(): void {
    const { protocol, link } = this;
    for (const stop of link.writer ? this.stops.take(link.writer.target) : []) {
      const lines = stop.flatMap((line) => protocol.currentStop(line) ?? line);
      this.send(protocol.command('resend', lines));
    }
  }

  private moveOf(control: Control): Command {
    const lines = control.kind === 'values' ? this.valueLines(control, control.ids) : control.press;
    // An axis that passes its midpoint while the other one drives is not a stop.
    const stopped = lines.every(({ stop }) => stop);
    const command = this.protocol.command(
      'move',
      stopped ? lines : lines.map((line) => ({ ...line, stop: null })),
    );
    this.values.set(command.sets);
    return command;
  }
}
