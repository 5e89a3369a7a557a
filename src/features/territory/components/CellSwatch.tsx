import Svg, { Path } from 'react-native-svg';
import { createHexagonPath } from '../../../shared/utils/hexagonPath';
import { LOST_CELL_STYLE, type CellStyle } from '../utils/cellStyles';

const SIZE = 18;
const HEXAGON_PATH = createHexagonPath(SIZE / 2, SIZE / 2, SIZE / 2 - 1);
const LOST_PATH = createHexagonPath(
  SIZE / 2,
  SIZE / 2,
  (SIZE / 2 - 1) * LOST_CELL_STYLE.scale,
);

/** A legend's sample of a cell style. */
export function CellSwatch({
  color,
  fillOpacity,
  outlineOpacity,
  isLost = false,
}: CellStyle & { isLost?: boolean }) {
  return (
    <Svg width={SIZE} height={SIZE}>
      <Path
        d={HEXAGON_PATH}
        fill={color}
        fillOpacity={fillOpacity}
        stroke={color}
        strokeOpacity={outlineOpacity}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {isLost && (
        <Path
          d={LOST_PATH}
          fill={LOST_CELL_STYLE.fillColor}
          stroke={LOST_CELL_STYLE.outlineColor}
          strokeWidth={1.25}
        />
      )}
    </Svg>
  );
}
