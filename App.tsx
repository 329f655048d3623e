import type {ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ErrorBoundary, ToastProvider} from './src/components/shared';
import {PreferencesProvider} from './src/context/PreferencesContext';
import {ServicesContext} from './src/context/ServicesContext';
import {SessionProvider} from './src/context/SessionContext';
import {ThemeProvider} from './src/context/ThemeContext';
import {RootNavigator} from './src/navigation/RootNavigator';
import type {Services} from './src/services/Services';

export default function App({services}: {services: Services}): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <PreferencesProvider>
            <ThemeProvider>
              <ErrorBoundary>
                <ToastProvider>
                  <SessionProvider>
                    <RootNavigator />
                  </SessionProvider>
                </ToastProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </PreferencesProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
