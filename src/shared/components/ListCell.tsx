import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of a FlashList whose data can shrink. FlashList 2.3 throws on a layout
 * event for a removed index (https://github.com/Shopify/flash-list/issues/2291), so a late event
 * goes to the cell's current `onLayout`, or is dropped if the cell has unmounted.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />
  );
}
