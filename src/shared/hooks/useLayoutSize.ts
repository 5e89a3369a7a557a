import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Measures the view that receives `onLayout`. `size` is null until the first layout. */
export function useLayoutSize() {
  const [size, setSize] = useState<{ width: number; height: number } | null>(
    null,
  );

  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A screen that another one covers can report an empty layout.
    if (width > 0 && height > 0) {
      setSize(previous =>
        previous?.width === width && previous.height === height
          ? previous
          : { width, height },
      );
    }
  }, []);

  return { size, onLayout };
}
