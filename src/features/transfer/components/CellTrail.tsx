import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { HexBadge } from '../../../shared/components/HexBadge';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { colors } from '../../../shared/constants/theme';
import { createHexagonPath } from '../../../shared/utils/hexagonPath';

interface CellTrailProps {
  sourceIcon: IconName;
  destinationIcon: IconName;
  /** The highlighted part of the trail, from 0 to 100. */
  percentage: number;
}

const WIDTH = 320;
const HEIGHT = 108;
const BADGE_SIZE = 64;
const CELL_RADIUS = 13;
const CELL_WIDTH = Math.sqrt(3) * CELL_RADIUS;
const ROWS = [-2, -1, 0, 1, 2];

/** A column is one cell wide and counts from the centre. Odd rows are offset by half of one. */
type Cell = readonly [column: number, row: number];

const TRAIL_CELLS: readonly Cell[] = [
  [-3.5, 0],
  [-3, -1],
  [-2, -1],
  [-1, -1],
  [-0.5, 0],
  [0.5, 0],
  [1, 1],
  [2, 1],
  [3, 1],
  [3.5, 0],
];

function createCellPath([column, row]: Cell): string {
  return createHexagonPath(
    WIDTH / 2 + column * CELL_WIDTH,
    HEIGHT / 2 + row * 1.5 * CELL_RADIUS,
    CELL_RADIUS - 1.5,
  );
}

const TRAIL_PATHS = TRAIL_CELLS.map(createCellPath);

/** Rows get shorter and fainter away from the centre. */
const GRID_ROWS = ROWS.map(row => {
  const cellCount = 8 - Math.abs(row);
  return {
    d: Array.from({ length: cellCount }, (_, index) =>
      createCellPath([index - (cellCount - 1) / 2, row]),
    ).join(''),
    strokeOpacity: 0.2 - 0.06 * Math.abs(row),
  };
});

/** Two icons joined by a trail of cells. */
export function CellTrail({
  sourceIcon,
  destinationIcon,
  percentage,
}: CellTrailProps) {
  const highlightedCount = Math.round((TRAIL_PATHS.length * percentage) / 100);
  const destinationColor = percentage === 100 ? 'accent' : 'textMuted';
  return (
    <View aria-hidden style={styles.trail}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        {GRID_ROWS.map(row => (
          <Path key={row.d} {...row} fill="none" stroke={colors.accent} />
        ))}
        {TRAIL_PATHS.map((path, index) => (
          <Path
            key={path}
            d={path}
            fill={colors.accent}
            fillOpacity={
              index < highlightedCount
                ? 0.9 - 0.07 * (highlightedCount - index)
                : 0.08
            }
            stroke={colors.accent}
            strokeOpacity={index < highlightedCount ? 0.9 : 0.15}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      <HexBadge size={BADGE_SIZE} color="accent">
        <Icon name={sourceIcon} size={28} color="accent" />
      </HexBadge>
      <HexBadge size={BADGE_SIZE} color={destinationColor}>
        <Icon name={destinationIcon} size={28} color={destinationColor} />
      </HexBadge>
    </View>
  );
}

const styles = StyleSheet.create({
  trail: {
    width: WIDTH,
    height: HEIGHT,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
