import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, type ProviderProps } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Icon, type IconName } from './src/components/common/Icon';
import { paperTheme } from './src/constants/theme';
import { EditHistoryProvider } from './src/context/EditHistoryContext';
import { PanelsProvider } from './src/context/PanelsContext';
import { ServicesContext } from './src/context/ServicesContext';
import { SessionProvider } from './src/context/SessionContext';
import { ToastProvider } from './src/context/ToastContext';
import type { Services } from './src/core/device/Services';
import { Navigation } from './src/navigation';

const paperSettings: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

export default function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <SessionProvider>
            <PanelsProvider>
              <PaperProvider theme={paperTheme} settings={paperSettings}>
                <ToastProvider>
                  <StatusBar style="light" />
                  <EditHistoryProvider>
                    <Navigation />
                  </EditHistoryProvider>
                </ToastProvider>
              </PaperProvider>
            </PanelsProvider>
          </SessionProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
