// Copies the example sketches into examples/sketches.json, because the bundler reads no .ino files.

import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const root = path.resolve(__dirname, '../examples');

const sketches = readdirSync(root, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => [name, readFileSync(path.join(root, name, `${name}.ino`), 'utf8')] as const);

writeFileSync(
  path.join(root, 'sketches.json'),
  `${JSON.stringify(Object.fromEntries(sketches), null, 2)}\n`,
);
