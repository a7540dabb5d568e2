const MAX_LENGTH = 16;

/** A valid id that resembles `name`, or null if the name has no Latin letters. */
export function idFromName(name: string): string | null {
  const unaccented = name.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  if (!/[A-Za-z]/.test(unaccented)) return null;
  const words: string[] = unaccented.match(/\w+/g)!;
  // The first and last words usually tell two long names apart.
  while (words.length > 2 && words.join('_').length > MAX_LENGTH) words.splice(1, 1);
  const last = words.length > 1 ? `_${words.pop()!.slice(0, MAX_LENGTH - 5)}` : '';
  return words.join('_').slice(0, MAX_LENGTH - last.length) + last;
}

/** `id`, or else `id2`, `id3` and so on. */
export function unusedId(id: string, taken: ReadonlySet<string>): string {
  let candidate = id;
  for (let serial = 2; taken.has(candidate); serial += 1) {
    const suffix = /\d$/.test(id) ? `_${serial}` : String(serial);
    candidate = id.slice(0, MAX_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}
