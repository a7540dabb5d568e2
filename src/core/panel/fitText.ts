import type { Size } from './geometry';

export const LINE_HEIGHT = 1.2;
const SMALLEST_SIZE = 8;
/** With the spaces before it. Chinese and Japanese can break after any character. */
const WORD = / *(?:[\u2E80-\u9FFF]|[^ \u2E80-\u9FFF]+)/g;

/** In ems, erring wide for the system fonts in bold. */
function widthOf(character: string): number {
  if (" iljI.,:;'|!·".includes(character)) return 0.3;
  if ('frt()/-°'.includes(character)) return 0.4;
  if ('MWmw@%—…ЖШЩЮМФЫжшщюмфы'.includes(character)) return 0.92;
  if (character > '\u2300') return 1.25;
  return character === character.toLowerCase() ? 0.59 : 0.7;
}

/** An estimate, so that laying an item out needs no measuring pass. */
export function textWidth(text: string, size: number): number {
  let ems = 0;
  for (const character of text) ems += widthOf(character);
  return ems * size;
}

/** How many lines `text` wraps to, or Infinity if a word would have to be broken. */
function countLines(text: string, size: number, width: number): number {
  let lines = 0;
  for (const paragraph of text.split('\n')) {
    let used = Infinity;
    for (const word of paragraph.match(WORD) ?? ['']) {
      const length = textWidth(word.trimStart(), size);
      if (length > width) return Infinity;
      used += textWidth(word, size);
      if (used > width) [lines, used] = [lines + 1, length];
    }
  }
  return lines;
}

/** The largest size up to `wanted` at which `text` fits in `box`, and the lines that it then takes. */
export function fitText(text: string, wanted: number, box: Size) {
  for (let size = wanted; ; size = Math.max(SMALLEST_SIZE, Math.floor(size * 0.95))) {
    const room = Math.floor(box.h / (size * LINE_HEIGHT) + 1e-6);
    const needed = countLines(text, size, box.w);
    if (needed <= room || size <= SMALLEST_SIZE) {
      const lines = Math.max(1, Math.min(needed, room));
      return { size, maxLines: Math.max(1, room), height: text ? lines * size * LINE_HEIGHT : 0 };
    }
  }
}
