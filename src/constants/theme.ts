import { DefaultTheme, type Theme } from '@react-navigation/native';
// Paper's Babel plugin doesn't know the name MD3LightTheme, and would bundle all of Paper for it.
import { DefaultTheme as MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { colours } from './colours';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colours.action,
    onPrimary: colours.onDark,
    primaryContainer: colours.action,
    onPrimaryContainer: colours.onDark,
    secondaryContainer: colours.actionTint,
    onSecondaryContainer: colours.header,
    background: colours.page,
    surface: colours.card,
    surfaceVariant: colours.field,
    onSurface: colours.text,
    onSurfaceVariant: colours.muted,
    outline: colours.outline,
    outlineVariant: colours.divider,
    error: colours.danger,
    elevation: { ...MD3LightTheme.colors.elevation, level2: colours.card },
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colours.action, background: colours.page },
};
