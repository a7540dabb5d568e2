import { AndroidConfig, XML } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const RELEASE = ['BLUETOOTH', 'BLUETOOTH_ADMIN', 'BLUETOOTH_CONNECT', 'HIGH_SAMPLING_RATE_SENSORS'];
/** Metro needs the network, and React Native's developer tools an overlay. */
const DEBUG = [...RELEASE, 'INTERNET', 'SYSTEM_ALERT_WINDOW'];
const EXPECTED = { release: RELEASE, debug: DEBUG, debugOptimized: DEBUG };

const manifestPath = (project: string, sourceSet: string) =>
  join(project, 'src', sourceSet, 'AndroidManifest.xml');

const readManifest = async (path: string) => (await XML.readXMLAsync({ path })) as Manifest;

/** Merges as Gradle does: a later manifest outranks an earlier one, and may remove its entries. */
async function mergedPermissions(paths: string[]): Promise<string[]> {
  const merged = new Set<string>();
  for (const path of paths.filter(existsSync)) {
    const { manifest } = await readManifest(path);
    const entries = [manifest['uses-permission'] ?? [], manifest['uses-permission-sdk-23'] ?? []];
    for (const { $ } of entries.flat()) {
      const name = $['android:name'].replace('android.permission.', '');
      if ($['tools:node'] === 'remove') merged.delete(name);
      else merged.add(name);
    }
  }
  return [...merged];
}

export async function permissionProblems(app: string, libraries: string[]): Promise<string[]> {
  const problems: string[] = [];
  for (const [variant, expected] of Object.entries(EXPECTED)) {
    const actual = await mergedPermissions(
      [...libraries, app].flatMap((project) => [
        manifestPath(project, 'main'),
        manifestPath(project, variant),
      ]),
    );
    for (const name of new Set([...actual, ...expected])) {
      if (!expected.includes(name)) problems.push(`${name} is surplus in the ${variant} build.`);
      if (!actual.includes(name)) problems.push(`${name} is missing from the ${variant} build.`);
    }
  }
  return problems;
}
