import { Emitter } from '../Emitter';
import { type Command, type Values, valuesIn, type WireLine } from '../protocol/commands';
import type { Timers } from '../Timers';
import {
  type ButtonControl,
  type Control,
  startValuesOf,
  staysPut,
  SWITCH_ON,
  type ValueControl,
  valuesById,
} from './Control';
import type { ControlValues } from './ControlValues';
import { markOf } from './marks';
import { idsDrivenBy, replacedValues, setsAlike } from './replacing';
import type { Sender } from './Sender';
import { onSamePad, type Touch, Touches } from './Touches';

/** It sends when its finger lifts. If its touch ends in any other way, it sends at most a stop. */
const actsOnLift = (control: Control) =>
  control.kind === 'values' ? control.sendOnRelease : control.mode === 'switch';

/**
 * Turns touches into commands, so that the last command wins. A command that sets an id ends the
 * touch of any other control that drives it. That control lets go first, and leaves out any line that
 * the command replaces. Here, `next` holds the lines of such a command.
 */
export class Driver {
  readonly touches = new Touches();
  /** Gives the control whose touch has begun, moved or ended. */
  readonly touchChanged = new Emitter<Control>();

  constructor(
    private readonly sender: Sender,
    private readonly values: ControlValues,
    private readonly timers: Timers,
  ) {}

  begin(touch: Touch): void {
    const { control } = touch;
    if (control.kind === 'messages' && control.mode === 'stop') this.stopAll(control);
    this.touches.add(touch);
    if (control.kind === 'messages' && control.mode !== 'switch') this.press(touch, control);
    this.touchChanged.emit(control);
  }

  move(touch: Touch, control: ValueControl, values: string[]): void {
    const first = touch.values === null;
    touch.values = values;
    if (!control.sendOnRelease) {
      if (first) this.takeOver(this.sender.protocol.linesFor(control, values), [touch]);
      if (first) this.startRepeating(touch);
      this.values.set(valuesById(control, values));
      this.sender.offer(control);
    }
    this.touchChanged.emit(control);
  }

  /** The finger has lifted. */
  end(touch: Touch): void {
    const { control, values } = touch;
    const pad = this.touches.padOf(touch).filter((other) => other !== touch);
    if (values && actsOnLift(control)) {
      touch.values = null;
      this.set(control, values);
    }
    this.letGo([touch], [], pad);
    const newest = pad.filter((other) => this.touches.all.includes(other)).at(-1);
    if (newest?.control.kind === 'messages') this.press(newest, newest.control);
  }

  /** Ends the touches at once. Each sends its release, rest or final value, and nothing is pressed. */
  letGo(touches = this.touches.all, next: WireLine[] = [], spared: Touch[] = []): void {
    touches.forEach((touch) => this.remove(touch));
    // A format that carries a value of `next` goes last, so that no older value follows it.
    const carriesNext = ({ control }: Touch) => Number(replacedValues(control, next).size > 0);
    const inOrder = [...touches].sort((a, b) => carriesNext(a) - carriesNext(b));
    inOrder.forEach((touch, index) => {
      const releasedAlready = inOrder.slice(0, index).some((other) => onSamePad(touch, other));
      if (!releasedAlready) this.release(touch, next, spared);
    });
    touches.forEach(({ control }) => this.touchChanged.emit(control));
  }

  /** Sends a switch's state or a control's values, with no touch. */
  set(control: Control, values: string[]): void {
    if (control.kind === 'values') return this.sendValues(control, valuesById(control, values));
    const [state = ''] = values;
    const lines = state === SWITCH_ON ? control.press : control.release;
    this.sendMessage(this.message(lines, control, new Map([[control.stateId, state]])));
  }

  sendValues(control: ValueControl, values: Values, next: WireLine[] = [], spared: Touch[] = []) {
    const { protocol } = this.sender;
    const ids = [...values.keys()];
    const valueOf = (id: string) => values.get(id) ?? protocol.startOf(id);
    this.takeOver(protocol.valueLines(control, ids, valueOf), spared, next);
    // The lines are made again now that the others have let go, since a format may carry their values.
    this.values.set(values);
    const lines = this.sender.valueLines(control, ids);
    const mark = control.fields.length === 1 ? markOf(lines) : undefined;
    this.sender.send({ ...protocol.command('final', lines), mark });
  }

  sendLines(lines: WireLine[]): void {
    this.sendMessage(this.message(lines));
  }

  private press(touch: Touch, control: ButtonControl): void {
    const pad = this.touches.padOf(touch);
    pad.forEach((held) => this.stopRepeating(held));
    if (control.press.length === 0) return;
    this.sendMessage(this.message(control.press, control), [], pad);
    this.startRepeating(touch);
  }

  /** Lets go of everything, and centres each returning control that a button has moved. */
  private stopAll({ press }: ButtonControl): void {
    const { protocol } = this.sender;
    const ownValues = valuesIn(press);
    this.letGo(this.touches.all, press);
    const displaced = ([id, start]: [string, string]) =>
      !ownValues.has(id) &&
      !protocol.stopRules.isRest(id, this.values.get(id)?.value ?? start) &&
      !protocol.controlsOn(id).some(staysPut);
    for (const control of protocol.valueControls.filter(({ problem }) => !problem)) {
      const rests = [...valuesById(control, startValuesOf(control))].filter(displaced);
      this.sendValues(control, new Map(rests));
    }
  }

  private release({ control, values }: Touch, next: WireLine[], spared: Touch[]): void {
    const { protocol } = this.sender;
    if (control.kind === 'values' && values) {
      const replaced = replacedValues(control, next);
      const final = this.finalValues(control, values, next).filter(([id]) => !replaced.has(id));
      this.values.set(replaced);
      // A value that was sent during the drag is no new command, so it ends no other touch.
      const isNew = control.returns || control.sendOnRelease;
      this.sendValues(control, new Map(final), next, isNew ? spared : this.touches.all);
    } else if (control.kind === 'messages' && control.mode === 'hold') {
      // Between buttons alone, `cmd 2` and `cmd 3` may be different orders, and not values of one id.
      const hasValue = (id: string) =>
        protocol.controlsOn(id).some(({ kind }) => kind === 'values');
      const replaced = (line: WireLine) =>
        line.drives.length > 0 &&
        line.drives.every((id) => hasValue(id) && setsAlike(next, id, line));
      const lines = control.release.filter((line) => !replaced(line));
      this.sendMessage(protocol.command('message', lines), next, spared);
    }
  }

  /** What a control that a finger has moved to `values` sends as it is let go. */
  private finalValues(control: ValueControl, values: string[], next: WireLine[]) {
    if (control.returns) return [...valuesById(control, startValuesOf(control))];
    const final = [...valuesById(control, values)];
    if (control.sendOnRelease)
      return this.sender.protocol.stopRules.restRepeatOf(final) ? final : [];
    const taken = idsDrivenBy(next);
    return final.filter(([id, value]) => !taken.has(id) && this.values.get(id)?.value === value);
  }

  private sendMessage(command: Command, next: WireLine[] = [], spared: Touch[] = []): void {
    const stopped = this.touches.stoppedBy(command.lines).filter((held) => !spared.includes(held));
    stopped.forEach((held) => this.remove(held));
    this.takeOver(command.lines, spared, next);
    this.sender.send(command);
    stopped.forEach(({ control }) => this.touchChanged.emit(control));
  }

  /** Ends every touch but the `spared` that drives one of the ids that `lines` are sent for. */
  private takeOver(lines: WireLine[], spared: Touch[], next: WireLine[] = []): void {
    const others = this.touches
      .driving(idsDrivenBy(lines))
      .filter((touch) => !spared.includes(touch));
    this.letGo(others, [...lines, ...next], spared);
  }

  private message(lines: WireLine[], control?: ButtonControl, states?: Values): Command {
    const command = this.sender.protocol.command('message', lines, states);
    return { ...command, mark: markOf(lines, control) };
  }

  private startRepeating(touch: Touch): void {
    const { repeatMs } = touch.control;
    if (repeatMs)
      touch.repeat = this.timers.every(repeatMs, () => this.sender.offer(touch.control));
  }

  private stopRepeating(touch: Touch): void {
    touch.repeat?.cancel();
    this.sender.withdraw(touch.control);
  }

  private remove(touch: Touch): void {
    this.stopRepeating(touch);
    this.touches.remove(touch);
  }
}
