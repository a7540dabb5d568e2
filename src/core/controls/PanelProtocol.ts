import { ioOf } from '../panel/itemIo';
import type { Item } from '../panel/itemSchema';
import type { LinkSettings, Panel } from '../panel/schema';
import {
  type Command,
  containsMessage,
  formatLine,
  type Values,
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

  /** Interfaces that write one id in different formats mean different things by it. */
  storageKeyOf(id: string): string {
    const [first] = this.controlsOn(id);
    return first?.kind === 'values' && first.format ? `${id} ${first.format.key}` : id;
  }

  /** What a control writes to set `ids`. */
  valueLines(control: ValueControl, ids: string[], valueOf: (id: string) => string): WireLine[] {
    const { format, ending, sendOnRelease } = control;
    const stopFor = (drives: string[]) => {
      const repeat = this.stopRules.restRepeatOf(drives.map((id) => [id, valueOf(id)]));
      // A sketch that reads up to a pause would join an unterminated repeat to the value before it.
      return repeat && sendOnRelease && !ending ? 'never' : repeat;
    };
    if (format) {
      const drives = ids.filter((id) => format.ids.includes(id));
      const stop = stopFor(drives);
      return drives.length > 0 ? [formatLine({ ending, drives, stop }, format, valueOf)] : [];
    }
    return ids.map((id) => ({
      bytes: `${id} ${valueOf(id)}`,
      ending,
      sets: new Map([[id, valueOf(id)]]),
      drives: [id],
      format,
      stop: stopFor([id]),
    }));
  }

  /** What a control writes for its own `values`, with any other id at its start value. */
  linesFor(control: ValueControl, values: string[]): WireLine[] {
    if (control.problem) return [];
    const valueOf = (id: string) => values[control.ids.indexOf(id)] ?? this.startOf(id);
    return this.valueLines(control, control.ids, valueOf);
  }

  typedLines(text: string): WireLine[] {
    const lines = splitTypedText(text, this.panel);
    return this.stopRules.mark(lines.map((line) => readLine(line, this.valueControls)));
  }

  /** `states` holds the state of a switch that is tapped, which its lines alone may not tell. */
  command(kind: Command['kind'], lines: WireLine[], states: Values = new Map()): Command {
    const sets = valuesIn(lines);
    for (const { distinct, press, release, stateId } of this.switches) {
      // One message may contain the other, and then the longer one is meant.
      const [on = 0, off = 0] = [press, release].map((message) =>
        distinct && containsMessage(lines, message) ? message.length : 0,
      );
      if (on !== off) sets.set(stateId, on > off ? SWITCH_ON : SWITCH_OFF);
    }
    states.forEach((state, id) => sets.set(id, state));
    const remembered = new Map([...sets].map(([id, value]) => [this.storageKeyOf(id), value]));
    return { kind, lines, sets, remembered, endedBy: this.stopRules.releasesFor(lines) };
  }

  /**
   * A stop of this or an earlier version of the interface, as a new link would send it: any other
   * ids in its format are at their start values. Undefined if no control has that stop any longer.
   */
  readonly currentStop = (stop: WireLine): WireLine | undefined => {
    const messages = this.buttons
      .flatMap(({ press, release }) => [...press, ...release])
      .filter(({ bytes }) => bytes === stop.bytes);
    const valueOf = (id: string) =>
      (stop.drives.includes(id) && stop.sets.get(id)) || this.startOf(id);
    const rests = this.valueControls
      .filter(({ problem, format }) => !problem && format?.key === stop.format?.key)
      .filter(({ ids }) => ids.some((id) => stop.drives.includes(id)))
      .flatMap((control) => this.valueLines(control, stop.drives, valueOf));
    const matches = [...messages, ...rests].filter((line) => line.stop);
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
