/** One of the example sketches together with the hardware that it runs. */
export interface Machine {
  /** How long it goes without a message that it knows before `halt`. */
  readonly silenceMs: number;
  readonly reportMs: number;
  /** False if it doesn't know `id`. */
  obey(id: string, value: number): boolean;
  halt(): void;
  step(seconds: number): void;
  /** Each id with its value as the sketch prints it. */
  readings(): Record<string, string>;
}

/** Where `value` is after `seconds` of settling toward `target`, with a time constant of `lag`. */
export const settle = (value: number, target: number, seconds: number, lag: number) =>
  target + (value - target) * Math.exp(-seconds / lag);
