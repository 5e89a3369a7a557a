import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ErrorBoundary } from './src/app/ErrorBoundary';
import { ForegroundGate } from './src/app/ForegroundGate';
import { RootNavigator } from './src/app/RootNavigator';
import { StartupGate } from './src/app/StartupGate';
import { RecordingGuard } from './src/features/recording';
import type { AppServices } from './src/services/appServices';
import { ToastHost } from './src/shared/components/ToastHost';
import { colors } from './src/shared/constants/theme';
import { ServicesContext } from './src/shared/hooks/useServices';

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <ForegroundGate>
          <GestureHandlerRootView style={styles.root}>
            <services.SafeAreaProvider>
              <StatusBar barStyle="light-content" />
              <StartupGate>
                <RecordingGuard>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                </RecordingGuard>
              </StartupGate>
              <ToastHost />
            </services.SafeAreaProvider>
          </GestureHandlerRootView>
        </ForegroundGate>
      </QueryClientProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
