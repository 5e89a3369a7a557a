import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 760;

/** True on a phone where a full illustration would push the cards out of view. */
export function useIsCompactHeight(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
