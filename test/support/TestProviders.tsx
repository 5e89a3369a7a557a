import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ServicesContext } from '../../src/shared/hooks/useServices';
import type { AppServices } from '../../src/shared/types/services';

interface TestProvidersProps {
  services: AppServices;
  children: ReactNode;
}

/** Provides the contexts for testing one component without the rest of the app. */
export function TestProviders({ services, children }: TestProvidersProps) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <NavigationContainer>{children}</NavigationContainer>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
