import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ThemeProvider } from '@/components/theme/ThemeProvider';
import { ServicesContext } from '@/hooks/useServices';
import { createAppStore } from '@/redux/createAppStore';
import type { Services } from '@/types/services';

import { AppContent } from './AppContent';
import { FormatterProvider } from './FormatterProvider';

/** Returns the root component of an app with a store of its own. */
export function createApp(services: Services): ComponentType {
  const store = createAppStore(services);

  // Sheets and dialogs render at ThemeProvider's portal, so the contexts they use are outside it.
  return function App(): ReactNode {
    return (
      <GestureHandlerRootView>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <FormatterProvider>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <ThemeProvider>
                    <StatusBar style="light" />
                    <AppContent />
                  </ThemeProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </FormatterProvider>
          </StoreProvider>
        </ServicesContext>
      </GestureHandlerRootView>
    );
  };
}
