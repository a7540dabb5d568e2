import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  List: undefined;
  About: undefined;
  Run: { panelId: string };
  Editor: { panelId: string };
  DevicePicker: { panelId: string };
  Sketch: { panelId: string };
  Plot: { panelId: string; itemId: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
