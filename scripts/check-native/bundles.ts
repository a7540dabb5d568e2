import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expo, ROOT } from './project';

const PLATFORMS = ['android', 'ios'] as const;

/** Its absence means a wrong entry, or paths of another form, among which dev/ would go unseen. */
const REAL_LINK = '/src/services/link/BluetoothLink.ts';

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
    if (!sources.includes(REAL_LINK)) return [`The ${platform} bundle lacks ${REAL_LINK}.`];
    return sources
      .filter((source) => source.startsWith('/dev/'))
      .map((source) => `The ${platform} bundle holds ${source}.`);
  });
}
