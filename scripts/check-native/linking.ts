import { autolinking } from './project';

const BLUETOOTH = 'react-native-bluetooth-classic';

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
}

const linkedOn = (platform: string) =>
  autolinking<ReactNativeConfig>('react-native-config', platform).dependencies;

export function linkingProblems(): string[] {
  return [
    ...(BLUETOOTH in linkedOn('android') ? [] : [`${BLUETOOTH} is not linked on Android.`]),
    ...(BLUETOOTH in linkedOn('ios') ? [`${BLUETOOTH} is linked on iOS.`] : []),
  ];
}

/** The Android project folder of every linked library. */
export function androidLibraries(): string[] {
  return [
    ...Object.values(linkedOn('android')).flatMap(({ platforms }) => platforms.android ?? []),
    ...autolinking<ExpoModules>('resolve', 'android').modules.flatMap(({ projects }) => projects),
  ].map(({ sourceDir }) => sourceDir);
}
