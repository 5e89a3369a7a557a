import { useAppNavigation } from './useAppNavigation';

/** Returns a function that goes back, unless the driver has left the screen during a request. */
export function useCloseScreen(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
