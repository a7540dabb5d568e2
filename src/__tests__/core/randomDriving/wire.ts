// The model firmware's reader. It shares no code with the app.

/** A message with no id is read as a value of an id that the firmware has for it. */
const WORDS = {
  F: 'motor',
  L: 'motor',
  S: 'motor',
  ON: 'lamp',
  OFF: 'lamp',
  H: 'horn',
  STOP: 'brake',
};

const MESSAGE = /\xF0(\w)([^])|@(\w+):(\w*)=(.*)\n|(\w+) (-?\d+)\n|(\w*)\n|[^]/g;

/** The values in some bytes. One is `framed` if it shares a message with other values. */
export function valuesIn(bytes) {
  return [...bytes.matchAll(MESSAGE)].flatMap((match) => {
    const [, byteId, byte, own, others, frame, id, value, word] = match;
    if (byteId) return { id: byteId, value: String(byte.charCodeAt(0)) };
    if (id) return { id, value };
    if (own) {
      const values = frame.split(',');
      return [...own, ...others].map((name, index) => ({
        id: name,
        value: values[index],
        framed: values.length > 1,
      }));
    }
    if (word === '') return [];
    if (word in WORDS) return { id: WORDS[word], value: word };
    throw new Error(`The firmware can't read ${JSON.stringify(bytes)}.`);
  });
}

export const valuesInMessage = (message) => valuesIn(`${message}\n`);

export const restsOf = ({ ids, rest }) => ids.map((id) => ({ id, value: String(rest) }));

/** The id is on the link, and is not one that only the firmware has. */
export const isLinkId = (id) => !Object.values(WORDS).includes(id);

export const keyOf = ({ id, value }) => `${id} ${value}`;

/** Every stop of an interface: rest values, releases that differ from their press, and Stop's lines. */
export function stopsOf(controls) {
  const stops = controls.flatMap((control) => {
    if (control.ids) return restsOf(control);
    if (control.mode === 'stop') return valuesInMessage(control.press);
    return control.press === control.release ? [] : valuesInMessage(control.release);
  });
  return new Set(stops.map(keyOf));
}
