import { containsMessage, type StopRepeat, valuesIn, type WireLine } from '../protocol/commands';
import type { ButtonControl, ValueControl } from './Control';

/** Says which lines of an interface are stops, whatever sends them. */
export class StopRules {
  private readonly restValues: Set<string>;
  /** The ids of the controls that stay put. */
  private readonly staying: Set<string>;
  private readonly stopButtons: ButtonControl[];
  private readonly releasing: ButtonControl[];

  constructor(valueControls: ValueControl[], buttons: ButtonControl[]) {
    const fields = valueControls.flatMap((control) => control.fields);
    this.restValues = new Set(fields.map(({ id, start }) => `${id} ${start}`));
    this.staying = new Set(valueControls.flatMap(({ returns, ids }) => (returns ? [] : ids)));
    this.stopButtons = buttons.filter(({ mode }) => mode === 'stop');
    this.releasing = buttons.filter(({ releaseStops }) => releaseStops);
  }

  isRest(id: string, value: string): boolean {
    return this.restValues.has(`${id} ${value}`);
  }

  /** How a line with these values is repeated, or null unless all of them are rest values. */
  restRepeatOf(values: [string, string][]): StopRepeat | null {
    if (values.length === 0 || !values.every(([id, value]) => this.isRest(id, value))) return null;
    const mayRun = values.some(([id, value]) => value !== '0' && this.staying.has(id));
    return mayRun ? 'untilStopButton' : 'always';
  }

  /** The bytes of each release line that would end a press in `lines`. */
  releasesFor(lines: WireLine[]): Set<string> {
    const pressed = this.releasing.filter(({ press }) => containsMessage(lines, press));
    return new Set(pressed.flatMap(({ release }) => release.map(({ bytes }) => bytes)));
  }

  /** Marks the stops among the lines of a button's message or a typed one. */
  mark(message: WireLine[]): WireLine[] {
    return message.map((line, index) => {
      const undone = this.undoes(message.slice(index + 1), line, message);
      return { ...line, stop: undone ? null : this.repeatOf(line, message) };
    });
  }

  private repeatOf(line: WireLine, message: WireLine[]): StopRepeat | null {
    const isPartOf = (stop: WireLine[]) =>
      containsMessage(stop, [line]) && containsMessage(message, stop);
    const rest = this.restRepeatOf([...line.sets]);
    if (rest) return rest;
    if (this.stopButtons.some(({ press }) => isPartOf(press))) return 'untilDriving';
    const released = this.releasing.filter(({ release }) => isPartOf(release));
    if (released.length === 0) return null;
    if (released.every(({ repeatMs }) => repeatMs === null)) return 'never';
    return line.sets.size > 0 ? 'always' : 'untilPress';
  }

  /** A line stops nothing if the lines after it, in the same message, start the machine again. */
  private undoes(later: WireLine[], line: WireLine, message: WireLine[]): boolean {
    const values = valuesIn(later);
    return (
      [...line.sets].some(([id, value]) => (values.get(id) ?? value) !== value) ||
      this.releasing.some(
        ({ press, release }) =>
          containsMessage(later, press.slice(-1)) &&
          containsMessage(message, press) &&
          containsMessage(release, [line]),
      )
    );
  }
}
