import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors, sizes } from '../../../shared/constants/theme';
import { createHexagonPath } from '../../../shared/utils/hexagonPath';
import { RouteLine } from '../../onboarding';

/** One character per cell: Y is the driver's, C the club's and O another driver's. */
const ROWS = [
  '. . . . . . . . . . . . . .',
  ' . . . C C . . . . . . . . ',
  '. . C C C C . . . . Y Y . .',
  ' . . C C C C . . . Y . . . ',
  '. . . C C C . . . Y . . . .',
  ' . . . . Y Y Y Y Y O . . . ',
  '. . . . Y . . O O O O O . .',
  ' . . . Y . . O O O O O O . ',
  '. . Y Y . . . . O O O . . .',
  ' . . . . . . . . O . . . . ',
  '. . . . . . . . . . . . . .',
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
  [...row].map((owner, columnIndex) => ({
    owner,
    x: (columnIndex + 1) * COLUMN_WIDTH,
    y: rowIndex * ROW_HEIGHT + CELL_RADIUS,
  })),
).filter(cell => cell.owner !== ' ');

const ROUTE = CELLS.filter(cell => cell.owner === 'Y').sort(
  (first, second) => first.x - second.x,
);

function Cell({ owner, x, y }: (typeof CELLS)[number]) {
  const color = COLOR_BY_OWNER[owner];
  const centerDistance =
    2 * Math.hypot(x / VIEW_WIDTH - 0.5, y / VIEW_HEIGHT - 0.5);
  return (
    <Path
      d={createHexagonPath(x, y, CELL_RADIUS - 2)}
      fill={color ?? 'none'}
      // A more transparent orange blends to brown on the background.
      fillOpacity={owner === 'Y' ? 0.36 : 0.8}
      stroke={color ?? colors.border}
      strokeOpacity={color ? 1 : 1 - 0.75 * centerDistance}
    />
  );
}

/** A route that claims cells between two territories. It fills the remaining height. */
export function TerritoryIllustration() {
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {CELLS.map((cell, index) => (
            <Cell key={index} {...cell} />
          ))}
          <RouteLine points={ROUTE} />
        </G>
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
