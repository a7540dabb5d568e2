import type { ViewProps } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Makes a View a slider to a screen reader: at `place` from 0 to 1, and stepped by +1 or −1. */
export const adjustable = (
  label: string,
  place: number,
  text: string,
  step: (way: number) => void,
): ViewProps => ({
  accessible: true,
  role: 'slider',
  'aria-label': label,
  'aria-valuemin': 0,
  'aria-valuemax': 100,
  'aria-valuenow': Math.round(place * 100),
  'aria-valuetext': text,
  accessibilityActions: ACTIONS,
  onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1),
});
