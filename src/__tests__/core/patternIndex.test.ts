import { LinePattern } from '../../core/protocol/linePattern';
import { parseLine } from '../../core/protocol/parseLine';
import { PatternIndex } from '../../core/protocol/PatternIndex';
import { holds, textOf } from './support/holds';

const SOURCES = ['T: {t}', 'T1: {a}', 'PM2.5 {pm}', 'X-{x}', '{a},{b}', '{*}T:{t}{*}', 'T:\n{t}'];
const PIECES = ['T', 'T:', '1:', 'PM', '2.5', 'X', '-', '7', 'e3', 'nan', ',', ' ', '\t', '\0'];

test('the patterns that the index picks read a line as all of them do', () => {
  const patterns = SOURCES.map((source) => new LinePattern(source));
  const index = new PatternIndex(patterns);
  let read = 0;
  holds(5000, textOf(PIECES, 4), (line) => {
    const parsed = parseLine(line, patterns, 'T:');
    read += parsed.readings.length;
    expect(parseLine(line, index.candidatesFor(line), 'T:')).toEqual(parsed);
  });
  expect(read).toBeGreaterThan(500);
  expect(index.candidatesFor('X-7')).toEqual([patterns[3], patterns[6]]);
});
