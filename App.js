import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from './src/context/ServicesContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { useAppearance } from './src/hooks/useAppearance';
import { useStartup } from './src/hooks/useStartup';
import { i18n } from './src/i18n/i18n';
import { AppNavigation } from './src/navigation/AppNavigation';
import { ErrorBoundary } from './src/screens/startup/ErrorBoundary';
import { FailureScreen } from './src/screens/startup/FailureScreen';

/** `services` is everything that the app needs from the device; see docs/architecture.md. */
export function App({ services }) {
  const [queryClient] = useState(() => new QueryClient());
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <AppContent services={services} />
            </QueryClientProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ services }) {
  const startup = useStartup(services);
  const theme = useAppearance();

  // The splash screen is still showing.
  if (!startup.isFetched) return null;

  return (
    <ServicesContext value={startup.data}>
      <ThemeProvider theme={theme}>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        <NavigationBar style={theme.isDark ? 'light' : 'dark'} />
        <ErrorBoundary>
          {startup.isSuccess ? (
            <AppNavigation />
          ) : (
            <FailureScreen startupError={startup.error} onRetry={() => startup.refetch()} />
          )}
        </ErrorBoundary>
      </ThemeProvider>
    </ServicesContext>
  );
}
