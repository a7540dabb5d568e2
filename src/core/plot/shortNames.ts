import { textWidth } from '../panel/fitText';

/** How many characters are kept, room permitting, from each place where two names differ. */
const KEPT_FROM_DIFFERENCE = 3;

function shorten(name: string, others: string[], ems: number): string {
  const characters = [...name];
  const differences = others
    .map((other) => [...other])
    .map((other) => characters.findIndex((character, index) => character !== other[index]))
    .map((index) => (index < 0 ? characters.length - 1 : index));
  // Positions in order of importance: the differences and the start, what follows them, the rest.
  const near = Array.from({ length: KEPT_FROM_DIFFERENCE }, (_, step) =>
    [...differences, 0].map((index) => index + step),
  );
  const order = [...new Set([...near.flat(), ...characters.keys()])];
  for (let count = order.length; ; count -= 1) {
    const kept = new Set(order.slice(0, count));
    const text = characters
      .map((character, index) => (kept.has(index) ? character : '…'))
      .join('')
      .replace(/…+/g, '…');
    if (textWidth(text, 1) <= ems || count <= Math.max(1, new Set(differences).size)) return text;
  }
}

/** Shortens each name to its width in ems, keeping what tells it apart: `temp…1` and `temp…2`. */
export const shortNames = (names: string[], widths: number[]) =>
  names.map((name, index) => {
    const ems = widths[index]!;
    const others = names.filter((other) => other !== name);
    return textWidth(name, 1) <= ems ? name : shorten(name, others, ems);
  });
