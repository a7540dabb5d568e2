import type { Uno } from './Uno';

/** The address of GPIOR0, a spare register. */
const TRACE_REGISTER = 0x3e;
const HANDLER = /^void (on\w+)\((.*?)\) \{.*\n/gm;
const RECORD_BYTES = 9;

/** Fills in each `on…` function of a generated sketch, so that it records its calls. */
export function withTracing(source: string) {
  const handlers = [];
  const traced = source.replace(HANDLER, (head, name, list) => {
    const parameters = list.split(', ').map((parameter) => parameter.split(' '));
    const [a, b] = [0, 1].map((index) => {
      const [type, parameter = '0'] = parameters[index] ?? [];
      return type === 'long' ? parameter : `floatBits(${parameter})`;
    });
    handlers.push({ name, types: list ? parameters.map(([type]) => type) : [] });
    return `${head}  trace(${handlers.length - 1}, ${a}, ${b});\n`;
  });
  const definitions = `
long floatBits(float value) { long bits; memcpy(&bits, &value, 4); return bits; }
void trace(byte handler, long a, long b) {
  long values[] = {a, b};
  GPIOR0 = handler;
  for (byte i = 0; i < 8; i++) GPIOR0 = ((byte *)values)[i];
}`;

  /** The list that each later call is added to. */
  const record = (uno: Uno) => {
    const calls: { name: string; values: number[]; at: number }[] = [];
    const bytes = [];
    uno.cpu.writeHooks[TRACE_REGISTER] = (byte) => {
      if (bytes.push(byte) < RECORD_BYTES) return;
      const data = Buffer.from(bytes.splice(0));
      const { name, types } = handlers[data[0]];
      const values = types.map((type, index) =>
        type === 'long' ? data.readInt32LE(1 + index * 4) : data.readFloatLE(1 + index * 4),
      );
      calls.push({ name, values, at: uno.now });
    };
    return calls;
  };
  return { source: traced + definitions, record };
}
