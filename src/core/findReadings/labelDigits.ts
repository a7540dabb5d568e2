import { parseLine } from '../protocol/parseLine';
import { LETTER, UNITS } from './vocabulary';

/** One number's place in lines that are alike, and what it has been in them. */
interface Column {
  line: string;
  /** Where the number starts in `line`. */
  start: number;
  /** The text back to the number before, and up to the next. */
  before: string;
  after: string;
  index: number;
  count: number;
  values: string[];
  /** It is in a label that takes turns with others, as `12V rail:` does with `5V rail:`. */
  inAlternatingLabel: boolean;
}

const ENDS_IN_LETTER = new RegExp(`${LETTER}[_-]?$`);
const ENDS_IN_WORD = new RegExp(`${LETTER}[ _.-]?[#[(]?$`);
/** The rest of a label up to its colon, as in `": ` or ` (cm) =`. */
const ENDS_LABEL = /^["'\])]? ?(?:[([][^)\]]*[)\]])? ?(?:[:=]|->)/;
/** More words of a label, as in ` value:` or ` reads `. */
const CONTINUES_LABEL = new RegExp(`^(?:[ _]?${LETTER})+["']? ?[:=]| (?:is|reads) $`);
const STARTS_WITH_UNIT = new RegExp(`^ (?![A-Z] )(?:${UNITS}) `);
const MENU_TEXT = new RegExp(String.raw`^(?:[.)\]]| ?[-:]) ?${LETTER}{2} ?${LETTER}`);

const isConstant = ({ values }: Column) => values.length === 1;
/** Whole numbers that could count sensors: all small, or leaving no gap from 0 or 1 upward. */
const isIndex = ({ values }: Column) =>
  values.every(
    (value) => /^-?\d\d?$/.test(value) && Math.abs(Number(value)) <= Math.max(19, values.length),
  );
const hasFewValues = (column: Column) => column.values.length <= 6 || isIndex(column);
const isLast = ({ index, count }: Column) => index === count - 1;

/** The ways in which a number can be part of the text. */
const RULES: Record<string, (column: Column) => boolean> = {
  // `m/s^2`, `ug/m3`
  power: (column) =>
    isConstant(column) &&
    /^[23]$/.test(column.values[0]!) &&
    /(?:\^|\/[a-z]{1,2}|^ [ck]?m)$/.test(column.before),

  // `1) Start`
  menuEntry: (column) =>
    column.count === 1 &&
    isIndex(column) &&
    /^[[(]?$/.test(column.before) &&
    MENU_TEXT.test(column.after),

  // `Send 1 to start`
  menuKey: (column) =>
    isConstant(column) && isIndex(column) && /^['"]? (?:to|for) [A-Za-z]/.test(column.after),

  // `Logger v2.1`, `HC-05`, `DHT11 ready`
  partNumber: ({ before, after, values: [value = '', ...others] }) =>
    others.length === 0 &&
    (/\w v$/.test(before) ||
      (/[A-Z]{2}$/.test(before) && (/^-0\d/.test(value) || /^ [A-Za-z ]{4}/.test(after)))),

  // `PM2.5: 14`, `CO2 400`, `DHT11 temp: 20`, `A0,512`, but not `X1 Y2` or `T23:H45`
  endOfWord: (column) => {
    const { before, after, count, line } = column;
    if (!ENDS_IN_LETTER.test(before) || !hasFewValues(column)) return false;
    if (ENDS_LABEL.test(after)) return !/^:[A-Za-z]$/.test(after);
    if (isLast(column)) return false;
    if (count === 2 && isIndex(column) && /^\W+$/.test(after)) return true;
    return /^\s+$|^_$/.test(after) || CONTINUES_LABEL.test(after) || !parseLine(line).problem;
  },

  // `DS18B20: 21`, `3V3=3.3`, `T1/T2: 20/21`
  insideWord: (column) =>
    isConstant(column) &&
    /(?:^|[^:=\s]\s+|[,;|"])[\w/]*$/.test(column.line.slice(0, column.start)) &&
    /^\d+\/?[A-Za-z]\d[\w/]*"? ?[:=]/.test(column.line.slice(column.start)),

  // `PM 2.5: 14`, `Pin 34: 512`, but not `Pos 34:512` or `Raw 512 = 2.5 V`
  endOfLabel: (column) =>
    hasFewValues(column) && ENDS_IN_WORD.test(column.before) && /^ ?:\s+$/.test(column.after),

  alternatingLabel: ({ inAlternatingLabel }) => inAlternatingLabel,

  // `Probe 2: 9.5`, `Sensor 1 value: 20`, `Tank 1 | Level: 40`, `id=2,t=20`
  sensorNumber: (column) => {
    const { before, after, index } = column;
    if (!isIndex(column) || STARTS_WITH_UNIT.test(after)) return false;
    if (/\b(?:id|node|ch|channel)"? ?[:=] ?"?$/i.test(before)) return !isLast(column);
    if (!ENDS_IN_WORD.test(before) && before !== '_') return false;
    if (ENDS_LABEL.test(after)) return true;
    return (
      !isLast(column) && (CONTINUES_LABEL.test(after) || (index === 0 && /[:=]\s*$/.test(after)))
    );
  },
};

/** Whether a number is part of a name or a unit, and so is no reading. */
export const isPartOfText = (column: Column) => Object.values(RULES).some((rule) => rule(column));
