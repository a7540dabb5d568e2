/** How old a command may be when it arrives: it can be stuck in a write for up to 2 s. */
const OLDEST_MS = 2000;

/**
 * The far end, judged by what it receives alone. Every line is `<id> <value>` and 0 is rest. The
 * driver notes each command that a finger asks for, and any other that arrives is a fault.
 */
export class Firmware {
  values = new Map();
  faults = [];

  /** By line, when a finger last wanted it on this link. Infinity while it still does. */
  private wanted = new Map();

  /** A finger wants `value` on `id`, in place of what it wanted before. */
  want(id, value) {
    for (const [line, until] of this.wanted) {
      if (line.startsWith(`${id} `) && until === Infinity) this.wanted.set(line, performance.now());
    }
    this.wanted.set(`${id} ${value}`, Infinity);
  }

  /** Whatever was wanted before a link opened is old. */
  linkOpened() {
    this.wanted.clear();
  }

  /** `heldMs` is how long the text was stuck in the link, beyond the app's reach. */
  receive(text, heldMs) {
    if (!/^\n?(([a-z]+ -?\d+|ping)\n)+$/.test(text)) this.faults.push(`split: ${text}`);
    if (heldMs > OLDEST_MS) this.faults.push(`written to a dead link: ${text}`);
    for (const [line, id, value] of text.matchAll(/(\w+) (.+)/g)) {
      this.values.set(id, Number(value));
      const until = this.wanted.get(line) ?? this.wanted.get(`${id} any`) ?? -Infinity;
      // Only a press may go out after its finger has moved on, and only for 500 ms.
      const graceMs = value === '1' ? 500 : 0;
      if (value !== '0' && performance.now() - heldMs > until + graceMs) {
        this.faults.push(`stale: ${line}`);
      }
    }
  }

  moving() {
    return [...this.values].filter(([, value]) => value !== 0).map(([id]) => id);
  }
}
