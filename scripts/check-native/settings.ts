import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const MANIFEST = 'app/src/main/AndroidManifest.xml';

/** What app.json and plugins/ must put into the generated Android project. */
const SETTINGS = [
  { file: MANIFEST, text: 'android:allowBackup="false"' },
  { file: MANIFEST, text: 'android:supportsRtl="false"' },
  { file: MANIFEST, text: 'PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY" android:value="true"' },
  { file: 'gradle.properties', text: 'org.gradle.jvmargs=-Xmx4g -XX:MaxMetaspaceSize=1g' },
];

export const settingProblems = (android: string): string[] =>
  SETTINGS.filter(
    ({ file, text }) => !readFileSync(join(android, file), 'utf8').includes(text),
  ).map(({ file, text }) => `${file} lacks ${text}.`);
