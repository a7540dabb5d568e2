import type { LinePattern } from './linePattern';

const MAX_ENTRIES = 256;

/** Removes blanks, and the characters that change as a number does. */
const wordsOf = (text: string) => text.replace(/[-+.\d \t\0]+/g, '');

/** A sketch prints the same words again and again, so the patterns that can match them are remembered. */
export class PatternIndex {
  private readonly requiredWords: string[];
  private readonly candidates = new Map<string, LinePattern[]>();

  constructor(private readonly patterns: readonly LinePattern[]) {
    this.requiredWords = patterns.map(({ required }) => wordsOf(required));
  }

  /** Every pattern that matches `line` is among these, in its original order. */
  candidatesFor(line: string): readonly LinePattern[] {
    if (this.patterns.length === 0) return this.patterns;
    const words = wordsOf(line);
    const known = this.candidates.get(words);
    if (known) return known;
    if (this.candidates.size >= MAX_ENTRIES) this.candidates.clear();
    const found = this.patterns.filter((_pattern, index) =>
      words.includes(this.requiredWords[index]!),
    );
    this.candidates.set(words, found);
    return found;
  }
}
