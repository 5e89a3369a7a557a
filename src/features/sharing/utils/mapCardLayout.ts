// All lengths are pixels of the saved image.
import type { MapInsets } from '../../../shared/types/map';
import {
  BLOCK_HEIGHTS_PX,
  CARD_CONTENT_WIDTH_PX,
  CARD_SIZE,
  computeArtworkInsetsPx,
} from './cardLayout';
import { MAX_SINGLE_LINE_HEIGHT_PX } from './titleLayout';

export const TILE_PX = { height: 290, captionHeight: 64, gap: 20 };

const ARTWORK_INSETS_PX = computeArtworkInsetsPx(
  MAX_SINGLE_LINE_HEIGHT_PX,
  BLOCK_HEIGHTS_PX.detailedTotals,
);

/** Returns the area of the largest territory, and a row of `tileCount` tiles below it. */
export function layOutMapCard(tileCount: number): {
  main: MapInsets;
  tiles: MapInsets[];
} {
  const { top, right, bottom, left } = ARTWORK_INSETS_PX;
  const stepPx = (CARD_CONTENT_WIDTH_PX + TILE_PX.gap) / tileCount;
  const rowHeightPx = tileCount === 0 ? 0 : TILE_PX.height + 2 * TILE_PX.gap;
  return {
    main: { top, right, bottom: bottom + rowHeightPx, left },
    tiles: Array.from({ length: tileCount }, (_, index) => ({
      top: CARD_SIZE.heightPx - bottom - TILE_PX.height,
      right: right + (tileCount - 1 - index) * stepPx,
      bottom,
      left: left + index * stepPx,
    })),
  };
}
