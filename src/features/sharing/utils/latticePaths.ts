import { createHexagonPath } from '../../../shared/utils/hexagonPath';
import { memoize } from '../../../shared/utils/memoize';
import { CARD_SIZE } from './cardLayout';

const RADIUS_PX = 52;
const INSET_PX = 4;
const COLUMN_STEP_PX = RADIUS_PX * Math.sqrt(3);
const ROW_STEP_PX = RADIUS_PX * 1.5;

/** Selects about a quarter of the hexagons, in irregular clusters. */
function isFilled(row: number, column: number): boolean {
  return (
    Math.sin(row * 1.7 + column * column * 0.9) +
      Math.sin(column * 2.3 + row * row * 0.4) >
    0.75
  );
}

/** Returns SVG path data of hexagons that cover the card, and of the filled ones among them. */
export const getLatticePaths = memoize(() => {
  let outlines = '';
  let tiles = '';
  for (let row = 0; row * ROW_STEP_PX < CARD_SIZE.heightPx; row++) {
    for (
      let column = 0;
      (column - 1) * COLUMN_STEP_PX < CARD_SIZE.widthPx;
      column++
    ) {
      const centerX = (column + (row % 2) / 2) * COLUMN_STEP_PX;
      const hexagon = createHexagonPath(
        centerX,
        row * ROW_STEP_PX,
        RADIUS_PX - INSET_PX,
      );
      outlines += hexagon;
      tiles += isFilled(row, column) ? hexagon : '';
    }
  }
  return { outlines, tiles };
});
