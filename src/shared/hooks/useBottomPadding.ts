import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/theme';

/** Returns the padding that keeps content clear of the home indicator or navigation bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
}
