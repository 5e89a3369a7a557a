import { PixelRatio, type ViewStyle } from 'react-native';
import type { Box } from '../../../shared/map/utils/cityLabels';
import { CARD_SIZE } from './cardLayout';

/**
 * Converts pixels of the saved image to layout points. The card is laid out with one device pixel
 * per image pixel, so its capture is sharp on a phone of any density.
 */
export function convertToPoints(lengthPx: number): number {
  return lengthPx / PixelRatio.get();
}

/** In layout points. */
export const CARD_VIEW_SIZE = {
  width: convertToPoints(CARD_SIZE.widthPx),
  height: convertToPoints(CARD_SIZE.heightPx),
};

/** Returns the style that positions a view at `boxPx`, in a parent that covers the whole card. */
export function convertBoxToStyle(boxPx: Box): ViewStyle {
  return {
    position: 'absolute',
    top: convertToPoints(boxPx.top),
    right: convertToPoints(CARD_SIZE.widthPx - boxPx.right),
    bottom: convertToPoints(CARD_SIZE.heightPx - boxPx.bottom),
    left: convertToPoints(boxPx.left),
  };
}
