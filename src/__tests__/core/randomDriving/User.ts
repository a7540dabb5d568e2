import { claimsOf, startOf } from './checkShown';
import { isLinkId, keyOf, restsOf, stopsOf, valuesInMessage } from './wire';

const valuesAt = ({ ids, min, max }, shares) =>
  ids.map((id, axis) => ({ id, value: String(Math.round(min + shares[axis] * (max - min))) }));

const idsDrivenBy = ({ ids, mode, press }) =>
  ids ??
  (mode === 'hold'
    ? valuesInMessage(press)
        .map(({ id }) => id)
        .filter(isLinkId)
    : []);

const onSamePad = (a, b) =>
  a.mode === 'hold' && b.mode === 'hold' && a.release && a.release === b.release;

function letGoValuesOf(control) {
  if (control.ids) return control.returns ? restsOf(control) : [];
  return control.mode === 'hold' ? valuesInMessage(control.release) : [];
}

/** What a user does on Run. Each action also tells the model device what the user is asking for. */
export class User {
  /** The fingers that are still driving, by their control's place in the interface. */
  fingers = new Map();
  /** The places of the touches that the app must have ended. */
  mustEnd = new Set();
  /** Requests made in one step share its whole number. Its fraction orders them within the step. */
  order = 0;

  get controls() {
    return this.phone.controls;
  }

  shown(place) {
    return this.phone.shown(String(place));
  }

  at(anyPlace) {
    const place = anyPlace % this.panel.controls.length;
    return { place, itemId: String(place), control: this.panel.controls[place] };
  }

  request(values, order) {
    const { panel } = this;
    const stops = stopsOf(panel.controls);
    const requests = values.map((value) => ({ ...value, panel, wasStop: stops.has(keyOf(value)) }));
    this.device?.request(requests, order);
  }

  /** A command ends the touch of any other control on its ids, unless the two are one direction pad. */
  command(values, from = {}) {
    values.forEach((value) => this.request([value], (this.order += 0.01)));
    for (const [place, { control }] of this.fingers) {
      const shares = idsDrivenBy(control).some((id) => values.some((value) => value.id === id));
      if (shares && place !== from.place && !onSamePad(control, from.control ?? {})) {
        this.mustEnd.add(place);
      }
    }
  }

  loseFingers() {
    for (const place of this.fingers.keys()) this.mustEnd.add(place);
  }

  /** A touch that the app ends may let go, but only before the command that ended it. */
  noteEndedTouches() {
    for (const [place, { control, onLift }] of this.fingers) {
      if (!this.shown(place).touched) {
        const stops = stopsOf(this.panel.controls);
        const draggedToRest = onLift.filter((value) => control.ids && stops.has(keyOf(value)));
        this.request([...letGoValuesOf(control), ...draggedToRest], Math.floor(this.order));
        this.fingers.delete(place);
      } else if (this.mustEnd.has(place)) throw new Error(`A ${control.type} is still driving.`);
    }
    this.mustEnd.clear();
    this.order = Math.floor(this.order) + 1;
  }

  touch(anyPlace) {
    const { place, itemId, control } = this.at(anyPlace);
    if (this.fingers.has(place) || this.shown(place).problem) return;
    if (control.mode === 'stop') {
      this.loseFingers();
      const returning = this.panel.controls.filter(({ returns }) => returns);
      this.request(returning.flatMap(restsOf), this.order);
    }
    if (control.mode === 'stop' || control.mode === 'hold') {
      this.command(valuesInMessage(control.press), { place, control });
    }
    if (control.press === 'H' && this.online) this.device.hornsOwed += 1;
    const flipped = this.shown(place).values[0] === '1' ? control.release : control.press;
    const onLift = control.mode === 'switch' ? valuesInMessage(flipped) : [];
    this.fingers.set(place, { control, onLift });
    this.controls.begin(itemId);
  }

  async drag(anyPlace, ...shares) {
    const { place, itemId, control } = this.at(anyPlace);
    this.touch(place);
    await this.settle();
    const finger = this.fingers.get(place);
    if (!finger || !control.ids) return;
    const values = valuesAt(control, shares);
    if (control.onRelease) finger.onLift = values;
    else if (finger.moved) this.request(values, this.order);
    else this.command(values, { place });
    finger.moved = true;
    this.controls.move(
      itemId,
      values.map(({ value }) => value),
    );
  }

  lift(anyPlace) {
    const { place, itemId, control } = this.at(anyPlace);
    const finger = this.fingers.get(place);
    this.fingers.delete(place);
    if (finger && (finger.moved || !control.ids)) {
      this.command([...finger.onLift, ...letGoValuesOf(control)], { control });
      const newest = [...this.fingers.values()].findLast((held) =>
        onSamePad(control, held.control),
      );
      valuesInMessage(newest?.control.press ?? '').forEach((value) =>
        this.request([value], (this.order += 0.01)),
      );
    }
    this.controls.end(itemId);
  }

  setExactly(anyPlace, share) {
    const { place, itemId, control } = this.at(anyPlace);
    if (control.type !== 'slider' || control.returns || this.shown(place).problem) return;
    const [value] = valuesAt(control, [share]);
    this.command([value]);
    this.controls.set(itemId, [value.value]);
  }

  type(line) {
    if (this.online) this.command(valuesInMessage(line));
    this.controls.sendText(line);
  }

  /** The offer opens a dialog, which lets go of every control. */
  async acceptOffer(which) {
    this.background();
    await this.settle();
    const itemIds = this.controls.states.unconfirmed.get();
    for (const { place, control } of itemIds.map((itemId) => this.at(Number(itemId)))) {
      this.request(
        which === 'start' ? startOf(control) : claimsOf(control, this.shown(place)),
        this.order,
      );
    }
    if (which === 'start') this.controls.sendStartValues(itemIds);
    else this.controls.sendShownValues(itemIds);
  }
}
