/** Whether two or more texts follow each other in a strict order, at least twice round. */
export function takeTurns(texts: string[]): boolean {
  const count = new Set(texts).size;
  return (
    count > 1 &&
    texts.length >= 2 * count &&
    texts.every((text, index) => text === texts[index % count])
  );
}
