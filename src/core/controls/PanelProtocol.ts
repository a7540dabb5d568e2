import { ioOf } from '../panel/itemIo';
import type { Item } from '../panel/itemSchema';
import type { LinkSettings, Panel } from '../panel/schema';
import {
  type Command,
  containsMessage,
  formatLine,
  valuesIn,
  type WireLine,
} from '../protocol/commands';
import { splitTypedText } from '../protocol/framing';
import { bindButton, bindValueControl, readLine } from './bindControls';
import {
  type ButtonControl,
  type Control,
  isSwitch,
  SWITCH_OFF,
  SWITCH_ON,
  type ValueControl,
} from './Control';
import { type IdRange, idRangesOf } from './idRanges';
import { StopRules } from './StopRules';

export type SendingPanel = LinkSettings & Pick<Panel, 'id' | 'items'>;

/** What one version of an interface writes for each of its controls, and what those lines mean. */
export class PanelProtocol {
  /** By item id. */
  readonly controls = new Map<string, Control>();
  readonly valueControls: ValueControl[];
  readonly switches: ButtonControl[];
  readonly idRanges: ReadonlyMap<string, IdRange>;
  readonly stopRules: StopRules;

  private readonly buttons: ButtonControl[];
  private readonly controlsById = new Map<string, Control[]>();

  constructor(readonly panel: SendingPanel) {
    const senders = panel.items.flatMap((item) => {
      const { sends } = ioOf(item);
      return sends ? [{ id: item.id, sends }] : [];
    });
    this.idRanges = idRangesOf(senders.map(({ sends }) => sends));
    this.valueControls = senders.flatMap(({ id, sends }) =>
      sends.kind === 'values' ? bindValueControl(id, sends, panel, this.idRanges) : [],
    );
    const buttons = senders.flatMap(({ id, sends }) =>
      sends.kind === 'messages' ? bindButton(id, sends, panel, this.valueControls) : [],
    );
    this.stopRules = new StopRules(this.valueControls, buttons);
    this.buttons = buttons.map((button) => this.withStopsMarked(button));
    this.switches = this.buttons.filter(isSwitch);
    for (const control of [...this.valueControls, ...this.buttons]) {
      this.controls.set(control.itemId, control);
      control.ids.forEach((id) => this.controlsById.set(id, [...this.controlsOn(id), control]));
    }
  }

  /** The controls that show `id`. Sliders, joysticks and tilt controls come before switches. */
  controlsOn(id: string): Control[] {
    return this.controlsById.get(id) ?? [];
  }

  startOf(id: string): string {
    return this.idRanges.get(id)?.start ?? '0';
  }

  /** What a control writes for those of its own ids that are in `ids`. */
  valueLines(control: ValueControl, ids: string[], valueOf: (id: string) => string): WireLine[] {
    const { format, ending, sendOnRelease } = control;
    // A sketch that reads up to a pause would join an unterminated repeat to the value before it.
    const repeat = sendOnRelease && !ending ? 'never' : 'always';
    const atRest = (id: string) => this.stopRules.isRest(id, valueOf(id));
    if (format) {
      const drives = ids.filter((id) => format.ids.includes(id));
      const stop = drives.every(atRest) ? repeat : null;
      return drives.length > 0 ? [formatLine({ ending, drives, stop }, format, valueOf)] : [];
    }
    return ids.map((id) => ({
      bytes: `${id} ${valueOf(id)}`,
      ending,
      sets: new Map([[id, valueOf(id)]]),
      drives: [id],
      format,
      stop: atRest(id) ? repeat : null,
    }));
  }

  /** What a control writes for its own `values`, with any other id at its start value. */
  linesFor(control: ValueControl, values: string[], ids = control.ids): WireLine[] {
    if (control.problem) return [];
    const valueOf = (id: string) => values[control.ids.indexOf(id)] ?? this.startOf(id);
    return this.valueLines(control, ids, valueOf);
  }

  typedLines(text: string): WireLine[] {
    const lines = splitTypedText(text, this.panel);
    return this.stopRules.mark(lines.map((line) => readLine(line, this.valueControls)));
  }

  command(kind: Command['kind'], lines: WireLine[]): Command {
    const sets = valuesIn(lines);
    for (const { distinct, press, release, stateId } of this.switches) {
      // One message may contain the other, and then the longer one is meant.
      const [on = 0, off = 0] = [press, release].map((message) =>
        distinct && containsMessage(lines, message) ? message.length : 0,
      );
      if (on !== off) sets.set(stateId, on > off ? SWITCH_ON : SWITCH_OFF);
    }
    return { kind, lines, sets, endedBy: this.stopRules.releasesFor(lines) };
  }

  /**
   * A stop of this or an earlier version of the interface, as a new link would send it: any other
   * ids in its format are at their start values. Undefined if no control has that stop any longer.
   */
  readonly currentStop = (stop: WireLine): WireLine | undefined => {
    const rests = this.valueControls.flatMap((control) => {
      const ids = stop.drives.filter((id) => control.ids.includes(id));
      const values = control.fields.map(
        ({ id, start }) => (ids.includes(id) && stop.sets.get(id)) || start,
      );
      return ids.length === stop.drives.length ? this.linesFor(control, values, ids) : [];
    });
    const messages = this.buttons.flatMap(({ press, release }) => [...press, ...release]);
    const matches = [...(stop.format ? [] : messages), ...rests].filter(
      (line) =>
        line.stop &&
        (stop.format ? line.format?.source === stop.format.source : line.bytes === stop.bytes),
    );
    return matches.find((line) => line.stop === stop.stop) ?? matches[0];
  };

  private withStopsMarked(button: ButtonControl): ButtonControl {
    // The release of a button that doesn't repeat goes once, whatever else that line is.
    const release = this.stopRules
      .mark(button.release)
      .map((line): WireLine => (line.stop && !button.repeatMs ? { ...line, stop: 'never' } : line));
    return { ...button, press: this.stopRules.mark(button.press), release };
  }
}

/** The protocol that `panel` would have with this version of one item. */
export function protocolWith(item: Item, panel: SendingPanel): PanelProtocol {
  const items = new Map([...panel.items, item].map((each) => [each.id, each]));
  return new PanelProtocol({ ...panel, items: [...items.values()] });
}
