import { useCallback } from 'react';
import type { Toast } from '../../store/toastStore';
import { useServices } from './useServices';

/** Returns a function that shows a short message above every screen. */
export function useToast() {
  const { toastStore } = useServices();
  return useCallback(
    (message: string, tone: Toast['tone'] = 'success') =>
      toastStore.setState({ toast: { message, tone } }),
    [toastStore],
  );
}
