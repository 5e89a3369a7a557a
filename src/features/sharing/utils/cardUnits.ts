import { PixelRatio } from 'react-native';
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
