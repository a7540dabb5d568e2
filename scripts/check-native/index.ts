import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { bundleProblems } from './bundles';
import { androidLibraries, linkingProblems } from './linking';
import { permissionProblems } from './manifests';
import { prebuild } from './project';
import { settingProblems } from './settings';

function report(claim: string, problems: string[]): void {
  console.log(`${problems.length > 0 ? 'FAIL' : 'ok  '} ${claim}`);
  for (const problem of problems) console.log(`     ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

async function checkNative(): Promise<void> {
  const scratch = mkdtempSync(join(tmpdir(), 'tillerpad-'));
  try {
    report('Bluetooth is linked on Android only', linkingProblems());
    prebuild(scratch);
    const app = join(scratch, 'android/app');
    report(
      'Permissions are exactly those needed',
      await permissionProblems(app, androidLibraries()),
    );
    report('The Android project has every setting', settingProblems(join(scratch, 'android')));
    report(
      'The bundles hold all that they need, and nothing from dev/',
      bundleProblems(join(scratch, 'dist')),
    );
  } finally {
    rmSync(scratch, { recursive: true });
  }
}

void checkNative();
