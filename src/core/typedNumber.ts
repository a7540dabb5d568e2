export interface TypedNumber {
  /** NaN when there is a problem. */
  value: number;
  problem?: string;
}

/** Reads a number as people type it: with a point or a comma, and perhaps unfinished, as in `1.`. */
export function parseTypedNumber(typed: string): TypedNumber {
  const text = typed.trim().replace('−', '-');
  const refuse = (problem: string) => ({ value: NaN, problem });
  if (/^[+-]?[.,]?$/.test(text)) return refuse('needs a number');
  if (/^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(text)) {
    const asDecimal = /^[^,.]*,\d+$/.test(text) ? ` or ${text.replace(',', '.')}` : '';
    return refuse(`the comma is unclear: write ${text.replaceAll(',', '')}${asDecimal}`);
  }
  if (!/^[+-]?\d*([.,]\d*)?$/.test(text)) return refuse('must be a number, such as 12 or -0.5');
  return { value: Number(text.replace(',', '.')) + 0 };
}
