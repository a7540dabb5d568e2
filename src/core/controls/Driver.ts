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
} from './Control';
import type { ControlValues } from './ControlValues';
import { markOf } from './marks';
import type { Sender } from './Sender';
import { onSamePad, type Touch, Touches } from './Touches';

const NONE: Values = new Map();

const valuesFor = ({ ids }: ValueControl, values: string[]): Values =>
  new Map(ids.flatMap((id, index) => (values[index] ? [[id, values[index]]] : [])));

/** It sends only when its finger lifts, so a touch that ends in any other way sends nothing. */
const actsOnLift = (control: Control) =>
  control.kind === 'values' ? control.sendOnRelease : control.mode === 'switch';

/**
 * Turns touches into commands, so that the last command wins. A command that sets an id ends the
 * touch of any other control that drives it. That control lets go of its other ids first, and of
 * those ids, which are called `taken` here, it says nothing more.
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
      if (first) this.takeOver(valuesFor(control, values), [touch]);
      else this.values.set(valuesFor(control, values));
      if (first) this.startRepeating(touch);
      this.sender.offer(control);
    }
    this.touchChanged.emit(control);
  }

  /** The finger has lifted. */
  end(touch: Touch): void {
    const { control, values } = touch;
    const pad = this.touches.padOf(touch).filter((other) => other !== touch);
    if (values && actsOnLift(control)) this.set(control, values);
    this.letGo([touch], NONE, pad);
    const newest = pad.filter((other) => this.touches.all.includes(other)).at(-1);
    if (newest?.control.kind === 'messages') this.press(newest, newest.control);
  }

  /** Ends the touches at once. Each sends its release, rest or final value, and nothing is pressed. */
  letGo(touches = this.touches.all, taken = NONE, spared: Touch[] = []): void {
    touches.forEach((touch) => this.remove(touch));
    touches.forEach((touch, index) => {
      const releasedAlready = touches.slice(0, index).some((other) => onSamePad(touch, other));
      if (!releasedAlready) this.release(touch, taken, spared);
    });
    touches.forEach(({ control }) => this.touchChanged.emit(control));
  }

  /** Sends a switch's state or a control's values, with no touch. */
  set(control: Control, values: string[]): void {
    if (control.kind === 'values') return this.sendValues(control, valuesFor(control, values));
    const [state = ''] = values;
    const lines = state === SWITCH_ON ? control.press : control.release;
    const command = this.message(lines, control);
    this.sendMessage({ ...command, sets: new Map(command.sets).set(control.stateId, state) });
  }

  sendLines(lines: WireLine[]): void {
    this.sendMessage(this.message(lines));
  }

  private press(touch: Touch, control: ButtonControl): void {
    const pad = this.touches.padOf(touch);
    pad.forEach((held) => this.stopRepeating(held));
    if (control.press.length === 0) return;
    this.sendMessage(this.message(control.press, control), NONE, pad);
    this.startRepeating(touch);
  }

  /** Lets go of everything, and centres each returning control that a button has moved. */
  private stopAll({ press }: ButtonControl): void {
    const { protocol } = this.sender;
    const taken = valuesIn(press);
    this.values.set(taken);
    this.letGo(this.touches.all, taken);
    const displaced = ([id, start]: [string, string]) =>
      !protocol.stopRules.isRest(id, this.values.get(id)?.value ?? start) &&
      !protocol.controlsOn(id).some(staysPut);
    for (const control of protocol.valueControls.filter(({ problem }) => !problem)) {
      const rests = [...valuesFor(control, startValuesOf(control))].filter(displaced);
      this.sendValues(control, new Map(rests), taken);
    }
  }

  private release({ control, values }: Touch, taken: Values, spared: Touch[]): void {
    if (actsOnLift(control)) return;
    if (control.kind === 'values' && values) {
      const final = [...valuesFor(control, control.returns ? startValuesOf(control) : values)];
      // A button that was let go in the same moment may have set one of these ids since.
      const newest = final.filter(
        ([id, value]) => control.returns || this.values.get(id)?.value === value,
      );
      this.sendValues(control, new Map(newest), taken, spared);
    } else if (control.kind === 'messages') {
      const lines = control.release.filter(
        ({ drives }) => drives.length === 0 || !drives.every((id) => taken.has(id)),
      );
      this.sendMessage(this.sender.protocol.command('message', lines), taken, spared);
    }
  }

  private sendValues(control: ValueControl, values: Values, taken = NONE, spared: Touch[] = []) {
    const own = new Map([...values].filter(([id]) => !taken.has(id)));
    if (own.size === 0) return;
    // The others let go before the lines are made, since a format may carry their values.
    this.takeOver(own, spared, taken);
    const lines = this.sender.valueLines(control, [...own.keys()]);
    const mark = control.fields.length === 1 ? markOf(lines) : undefined;
    this.sender.send({ ...this.sender.protocol.command('final', lines), mark });
  }

  private sendMessage(command: Command, taken = NONE, spared: Touch[] = []): void {
    const stopped = this.touches.stoppedBy(command.lines).filter((held) => !spared.includes(held));
    stopped.forEach((held) => this.remove(held));
    this.takeOver(valuesIn(command.lines), spared, taken);
    this.sender.send(command);
    stopped.forEach(({ control }) => this.touchChanged.emit(control));
  }

  /** Makes `values` current, and ends every touch that drives one of their ids but the `spared`. */
  private takeOver(values: Values, spared: Touch[], taken = NONE): void {
    const others = this.touches.driving(values).filter((touch) => !spared.includes(touch));
    this.values.set(values);
    if (others.length === 0) return;
    this.letGo(others, new Map([...taken, ...values]), spared);
    // A release in a format of several ids may have set one of these again.
    this.values.set(values);
  }

  private message(lines: WireLine[], control?: ButtonControl): Command {
    return { ...this.sender.protocol.command('message', lines), mark: markOf(lines, control) };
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
