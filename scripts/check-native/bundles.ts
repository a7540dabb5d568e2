import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expo, ROOT } from './project';

const PLATFORMS = ['android', 'ios'] as const;

const REQUIRED = [
  // If this is missing, the entry is wrong, or the paths have a form that FORBIDDEN wouldn't match.
  '/src/services/link/BluetoothLink.ts',
  // Without our patch, Metro silently leaves this out, and the app crashes as it starts.
  '/node_modules/jsonc-parser/lib/esm/impl/scanner.js',
];

const FORBIDDEN = [
  /^\/dev\//,
  // Each of these brings in a whole library, of which the app uses a small part.
  /\/date-fns\/index\./,
  /\/react-native-paper\/(src|lib\/\w+)\/index\./,
];

/** Linux has the Hermes compiler for x64 only. */
const BYTECODE = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

interface Metadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

/** Bundles the production entry into `output`, and reads the source maps for what went in. */
export function bundleProblems(output: string): string[] {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  expo(ROOT, 'export', ...platforms, ...BYTECODE, '--source-maps', '--output-dir', output);

  const read = <T>(path: string) => JSON.parse(readFileSync(join(output, path), 'utf8')) as T;
  const { fileMetadata } = read<Metadata>('metadata.json');

  return PLATFORMS.flatMap((platform) => {
    const { sources } = read<{ sources: string[] }>(`${fileMetadata[platform].bundle}.map`);
    const missing = REQUIRED.filter((source) => !sources.includes(source));
    const surplus = sources.filter((source) => FORBIDDEN.some((pattern) => pattern.test(source)));
    return [
      ...missing.map((source) => `The ${platform} bundle lacks ${source}.`),
      ...surplus.map((source) => `The ${platform} bundle holds ${source}.`),
    ];
  });
}
