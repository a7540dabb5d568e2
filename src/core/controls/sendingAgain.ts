import { joinLines } from '../protocol/framing';
import { type ButtonControl, SWITCH_ON, type ValueControl, valuesById } from './Control';

/** A control, and the values or switch state that it is to send. */
export interface Setting<Control> {
  control: Control;
  values: string[];
}

/**
 * Gives each id to the first control that has it, so that it is sent once. Controls that stay put come
 * first, since a returning control on the same id then shows their value.
 */
export function eachIdOnce(settings: Setting<ValueControl>[]) {
  const covered = new Set<string>();
  return [...settings]
    .sort((a, b) => Number(a.control.returns) - Number(b.control.returns))
    .map(({ control, values }) => {
      const own = [...valuesById(control, values)].filter(([id]) => !covered.has(id));
      own.forEach(([id]) => covered.add(id));
      return { control, own: new Map(own) };
    });
}

/**
 * One switch's release may end what another has started, as with `F`/`S` and `B`/`S`. So those that are
 * off come first, then those that are on, oldest first. A message that several share comes once.
 */
export function switchesInOrder(
  settings: Setting<ButtonControl>[],
  rankOf: (id: string) => number,
) {
  const isOn = ({ values }: Setting<ButtonControl>) => values[0] === SWITCH_ON;
  const place = (setting: Setting<ButtonControl>) =>
    isOn(setting) ? rankOf(setting.control.stateId) + 1 : -1;
  const byMessage = new Map(
    [...settings]
      .sort((a, b) => place(a) - place(b))
      .map((setting) => [
        joinLines(isOn(setting) ? setting.control.press : setting.control.release),
        setting,
      ]),
  );
  return [...byMessage.values()];
}
