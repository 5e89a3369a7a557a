// All lengths are pixels of the saved image.
import type { Box } from '../../../shared/map/utils/cityLabels';
import type { MapInsets } from '../../../shared/types/map';
import type { ImageSize } from '../../../shared/types/sharing';

export type CardVariant = 'simple' | 'detailed';

export const CARD_SIZE: ImageSize = { widthPx: 1080, heightPx: 1920 };
export const CARD_MARGINS_PX = { top: 96, side: 84, bottom: 112 };
export const CARD_CONTENT_WIDTH_PX =
  CARD_SIZE.widthPx - 2 * CARD_MARGINS_PX.side;

/** Each block has a fixed height, so the route's area is known without a layout pass. */
export const BLOCK_HEIGHTS_PX = {
  brand: 92,
  subtitle: 60,
  simpleTotals: 340,
  detailedTotals: 244,
  profile: 176,
  /** Replaces a missing profile. */
  divider: 56,
  statisticRow: 148,
};

/** Barlow's ascent plus its descent. A smaller line height clips glyphs. */
export const LINE_HEIGHT_FACTOR = 1.2;
export const STATISTIC_COLUMN_COUNT = 4;
const ARTWORK_SPACING_PX = 56;

/** Returns the part of the card that is inside `insetsPx`. */
export function convertInsetsToBox({
  top,
  right,
  bottom,
  left,
}: MapInsets): Box {
  return {
    top,
    right: CARD_SIZE.widthPx - right,
    bottom: CARD_SIZE.heightPx - bottom,
    left,
  };
}

/** Returns the distance from each edge of the card to the area between its headings and its footer. */
export function computeArtworkInsetsPx(
  headingHeightPx: number,
  footerHeightPx: number,
): MapInsets {
  return {
    top:
      CARD_MARGINS_PX.top +
      BLOCK_HEIGHTS_PX.brand +
      headingHeightPx +
      ARTWORK_SPACING_PX,
    right: CARD_MARGINS_PX.side,
    bottom: CARD_MARGINS_PX.bottom + footerHeightPx + ARTWORK_SPACING_PX / 2,
    left: CARD_MARGINS_PX.side,
  };
}

interface CardBlocks {
  variant: CardVariant;
  titleHeightPx: number;
  hasSubtitle: boolean;
  hasProfile: boolean;
  statisticCount: number;
}

/** Returns the distance from each edge of the card to the area that the blocks leave for the route. */
export function computeRouteInsetsPx({
  variant,
  titleHeightPx,
  hasSubtitle,
  hasProfile,
  statisticCount,
}: CardBlocks): MapInsets {
  const heights = BLOCK_HEIGHTS_PX;
  const headingHeightPx = titleHeightPx + (hasSubtitle ? heights.subtitle : 0);
  const rowCount = Math.ceil(statisticCount / STATISTIC_COLUMN_COUNT);
  const footerHeightPx =
    variant === 'simple'
      ? heights.simpleTotals
      : heights.detailedTotals +
        (hasProfile ? heights.profile : heights.divider) +
        rowCount * heights.statisticRow;
  return computeArtworkInsetsPx(headingHeightPx, footerHeightPx);
}
