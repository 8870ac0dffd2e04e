import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { ThemeProvider } from './components/common/ThemeProvider';
import { ServicesContext } from './hooks/useServices';
import { i18n } from './i18n/i18n';
import type { Services } from './interfaces/Services';
import { AppNavigator } from './navigation/AppNavigator';

interface Props {
  services: Services;
  /** The window's frame and safe area until the platform has measured them. */
  initialMetrics?: Metrics | null;
}

export function App({ services, initialMetrics = initialWindowMetrics }: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <I18nextProvider i18n={i18n}>
          <ErrorBoundary onError={services.crashReporter.reportError}>
            <ServicesContext value={services}>
              <ThemeProvider>
                <AppNavigator />
              </ThemeProvider>
            </ServicesContext>
          </ErrorBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
