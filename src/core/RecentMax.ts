/** The largest of a changing value's recent sizes, such as its decimals or its width. */
export class RecentMax {
  private last: unknown;
  private sizes: number[] = [];

  constructor(private readonly changesRemembered: number) {}

  /** Takes the `size` of the newest `value`. Repeating a value doesn't count as a change. */
  next(value: unknown, size: number): number {
    if (value !== this.last) this.sizes = [...this.sizes, size].slice(-this.changesRemembered);
    this.last = value;
    return Math.max(...this.sizes);
  }
}
