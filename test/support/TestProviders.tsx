import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { AppServices } from '../../src/services/appServices';
import { ServicesContext } from '../../src/shared/hooks/useServices';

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
