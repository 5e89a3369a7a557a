import { createHexagonPath } from '../../../shared/utils/hexagonPath';

/** The side of the square that contains the paths. */
export const CREST_VIEW_BOX_SIZE = 100;

const CELL_RADIUS = 8.6;
const CELL_GAP = 1;
const FIRST_ROW_Y = 27;
const CELL_COUNTS_BY_ROW = [3, 4, 3, 2, 1];

/** Each entry is the path of a centre cell, or of two cells that mirror each other. */
const CELL_GROUP_PATHS = CELL_COUNTS_BY_ROW.flatMap((cellCount, rowIndex) => {
  const createCellPath = (column: number) =>
    createHexagonPath(
      CREST_VIEW_BOX_SIZE / 2 + column * Math.sqrt(3) * CELL_RADIUS,
      FIRST_ROW_Y + rowIndex * 1.5 * CELL_RADIUS,
      CELL_RADIUS - CELL_GAP,
    );
  return Array.from({ length: Math.ceil(cellCount / 2) }, (_, index) => {
    const column = (cellCount - 1) / 2 - index;
    return column === 0
      ? createCellPath(0)
      : createCellPath(-column) + createCellPath(column);
  });
});

const LIT_GROUP_COUNT = { min: 4, max: 6 };

function selectGroupPaths(bitMask: number): string[] {
  return CELL_GROUP_PATHS.filter(
    (_, index) => Math.floor(bitMask / 2 ** index) % 2 === 1,
  );
}

const LIT_CELL_PATHS = Array.from(
  { length: 2 ** CELL_GROUP_PATHS.length },
  (_, bitMask) => selectGroupPaths(bitMask),
)
  .filter(
    ({ length }) =>
      length >= LIT_GROUP_COUNT.min && length <= LIT_GROUP_COUNT.max,
  )
  .map(paths => paths.join(''));

/** Returns the SVG paths of all cells of a crest, and of the symmetric subset that `clubName` selects. */
export function createCrestPaths(clubName: string): {
  allCells: string;
  litCells: string;
} {
  const patternIndex = [...clubName].reduce(
    (hash, character) =>
      (hash * 31 + character.codePointAt(0)!) % LIT_CELL_PATHS.length,
    0,
  );
  return {
    allCells: CELL_GROUP_PATHS.join(''),
    litCells: LIT_CELL_PATHS[patternIndex]!,
  };
}
