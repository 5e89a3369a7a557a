import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import type { RootStackParamList } from '../../../shared/types/navigation';

/** Covering one of these would interrupt it: a sign-in is discarded once its screen has lost focus. */
const SETUP_ROUTE_NAMES: (keyof RootStackParamList)[] = [
  'Onboarding',
  'SignIn',
  'ProfileForm',
];

/** Returns whether the top screen is onboarding, sign-in or the profile form, or is not mounted yet. */
export function useIsSetupOpen(): boolean {
  const navigation = use(NavigationContainerRefContext)!;
  const subscribe = useCallback(
    (listener: () => void) => navigation.addListener('state', listener),
    [navigation],
  );
  const routeName = useSyncExternalStore(
    subscribe,
    () => navigation.getCurrentRoute()?.name,
  );
  return (
    routeName === undefined ||
    SETUP_ROUTE_NAMES.some(name => name === routeName)
  );
}
