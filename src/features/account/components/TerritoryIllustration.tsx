import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, sizes } from '../../../shared/constants/theme';
import { createHexagonPath } from '../../../shared/utils/hexagonPath';

/** One character per cell: Y is the driver's, C the club's and O another driver's. */
const ROWS = [
  '. . . . . . . O . . . . . .',
  ' . . C C . . . O . . Y Y . ',
  '. . . . C . . O O Y Y . . .',
  ' . . . . C Y Y Y Y . . . . ',
  '. . . . Y Y C . O O O . . .',
  ' . Y Y Y . . C . . . O O . ',
  '. . . . . . . C . . . . . .',
];

const COLOR_BY_OWNER: Record<string, string> = {
  Y: colors.ownCellColor,
  C: colors.clubCellColor,
  O: colors.otherCellColor,
};

const CELL_RADIUS = 17;
const COLUMN_WIDTH = (Math.sqrt(3) / 2) * CELL_RADIUS;
const ROW_HEIGHT = 1.5 * CELL_RADIUS;
const VIEW_WIDTH = (ROWS[0]!.length + 1) * COLUMN_WIDTH;
const VIEW_HEIGHT = (ROWS.length - 1) * ROW_HEIGHT + 2 * CELL_RADIUS;

const CELLS = ROWS.flatMap((row, rowIndex) =>
  [...row].flatMap((owner, columnIndex) => {
    if (owner === ' ') {
      return [];
    }
    const x = (columnIndex + 1) * COLUMN_WIDTH;
    const y = rowIndex * ROW_HEIGHT + CELL_RADIUS;
    const centerDistance =
      2 * Math.hypot(x / VIEW_WIDTH - 0.5, y / VIEW_HEIGHT - 0.5);
    const color = COLOR_BY_OWNER[owner];
    return {
      d: createHexagonPath(x, y, CELL_RADIUS - 2),
      fill: color ?? 'none',
      fillOpacity: owner === 'Y' ? 0.6 : 0.3,
      stroke: color ?? colors.border,
      opacity: Math.min(1, (color ? 1.5 : 1.3) - centerDistance),
    };
  }),
);

/** Three drivers' cells that cross each other. It fills the remaining height. */
export function TerritoryIllustration() {
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        {CELLS.map(cell => (
          <Path
            key={cell.d}
            {...cell}
            strokeWidth={1.25}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexGrow: 1,
    minHeight: 96,
    marginHorizontal: -sizes.screenMargin,
  },
});
