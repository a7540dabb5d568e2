import { Platform, StyleSheet } from 'react-native';

import { colours } from './colours';

export const typography = StyleSheet.create({
  title: { fontSize: 20, fontWeight: '600', color: colours.text },
  name: { fontSize: 18, fontWeight: '600', color: colours.text },
  heading: { fontSize: 16, fontWeight: '600', color: colours.text },
  body: { fontSize: 16, color: colours.text },
  hint: { fontSize: 14, lineHeight: 20, color: colours.muted },
  caption: { fontSize: 12, lineHeight: 16, color: colours.muted },
  figures: { fontVariant: ['tabular-nums'] },
  mono: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
