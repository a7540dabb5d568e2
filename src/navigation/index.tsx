import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { navigationTheme } from '../constants/theme';
import { AboutScreen } from '../screens/AboutScreen';
import { DevicePickerScreen } from '../screens/DevicePickerScreen';
import { EditorScreen } from '../screens/EditorScreen';
import { ListScreen } from '../screens/ListScreen';
import { PlotScreen } from '../screens/PlotScreen';
import { RunScreen } from '../screens/RunScreen';
import { SketchScreen } from '../screens/SketchScreen';
import type { Routes } from './routes';
import { ScreenGuard } from './ScreenGuard';
import { StackLayout } from './StackLayout';

const Stack = createNativeStackNavigator<Routes>();

/** On screens where fingers drag things, a swipe must not mean Back. Only iOS uses this option. */
const NO_SWIPE = { gestureEnabled: false };

export function Navigation() {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => (
          <StackLayout topScreen={state.routes[state.index]?.name}>{children}</StackLayout>
        )}
        screenLayout={({ children }) => <ScreenGuard>{children}</ScreenGuard>}
      >
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Run" component={RunScreen} options={NO_SWIPE} />
        <Stack.Screen
          name="Editor"
          component={EditorScreen}
          options={{ ...NO_SWIPE, animation: 'fade' }}
        />
        <Stack.Screen name="DevicePicker" component={DevicePickerScreen} />
        <Stack.Screen name="Plot" component={PlotScreen} options={NO_SWIPE} />
        <Stack.Screen name="Sketch" component={SketchScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
