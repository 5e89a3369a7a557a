import {
  createContext,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  type Ref,
} from 'react';
import type { TextInput } from 'react-native';

/** The state of the enclosing sheet's window, or null outside a sheet. */
export const SheetStateContext = createContext<'opening' | 'shown' | null>(
  null,
);

/**
 * Returns the focus props of a `TextInput`. In a sheet, the focus waits until the window is shown,
 * because Android opens no keyboard before that.
 */
export function useAutoFocus(autoFocus: boolean, ref?: Ref<TextInput>) {
  const sheetState = use(SheetStateContext);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);

  useEffect(() => {
    if (autoFocus && sheetState === 'shown') {
      inputRef.current?.focus();
    }
  }, [autoFocus, sheetState]);

  return { ref: inputRef, autoFocus: autoFocus && sheetState === null };
}
