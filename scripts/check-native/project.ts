import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');

const PREBUILD_INPUTS = [
  'package.json',
  'app.json',
  'react-native.config.js',
  'plugins',
  'src/assets',
];

/** Runs a command and gives its output. What it printed shows only if it fails. */
function run(cwd: string, command: string, args: string[]): string {
  return execFileSync(command, args, { cwd, encoding: 'utf8', stdio: 'pipe' });
}

export function expo(cwd: string, ...args: string[]): void {
  run(cwd, 'npm', ['run', '-s', 'expo', '--', ...args]);
}

export function autolinking<Result>(command: string, platform: string): Result {
  const cli = require.resolve('expo/bin/autolinking');
  return JSON.parse(
    run(ROOT, process.execPath, [cli, command, '-p', platform, '--json']),
  ) as Result;
}

/** Generates the native projects in `scratch`, since prebuild also rewrites package.json. */
export function prebuild(scratch: string): void {
  for (const path of PREBUILD_INPUTS) {
    cpSync(join(ROOT, path), join(scratch, path), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'));
  expo(scratch, 'prebuild', '--no-install');
}
