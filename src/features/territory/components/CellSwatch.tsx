import Svg, { Path } from 'react-native-svg';
import { createHexagonPath } from '../../../shared/utils/hexagonPath';
import type { CellStyle } from '../utils/cellStyles';

const SIZE = 18;
const HEXAGON_PATH = createHexagonPath(SIZE / 2, SIZE / 2, SIZE / 2 - 1);

/** A legend's sample of a cell style. */
export function CellSwatch({ color, fillOpacity, outlineOpacity }: CellStyle) {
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
    </Svg>
  );
}
