import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, type ColorName } from '../constants/theme';
import { createHexagonPath } from '../utils/hexagonPath';
import { HexBadge } from './HexBadge';
import { Icon, type IconName } from './Icon';

interface HexIllustrationProps {
  icon: IconName;
  color?: ColorName;
  height?: number;
}

const VIEW_BOX_WIDTH = 280;
const VIEW_BOX_HEIGHT = 160;
const CELL_RADIUS = 31;

/** Cells around the centre. A column is one cell wide, and odd rows are offset by half of one. */
const CELLS = [
  { column: -1, row: 0, fillOpacity: 0.1, strokeOpacity: 0.4 },
  { column: 0.5, row: -1, fillOpacity: 0.1, strokeOpacity: 0.4 },
  { column: -1.5, row: 1, fillOpacity: 0.05, strokeOpacity: 0.2 },
  { column: 1.5, row: -1, fillOpacity: 0.05, strokeOpacity: 0.2 },
  { column: 1, row: 0, fillOpacity: 0, strokeOpacity: 0.18 },
  { column: -0.5, row: -1, fillOpacity: 0, strokeOpacity: 0.14 },
  { column: -0.5, row: 1, fillOpacity: 0, strokeOpacity: 0.18 },
  { column: 0.5, row: 1, fillOpacity: 0, strokeOpacity: 0.12 },
  { column: -2, row: 0, fillOpacity: 0, strokeOpacity: 0.08 },
  { column: 2, row: 0, fillOpacity: 0, strokeOpacity: 0.08 },
].map(({ column, row, ...opacities }) => ({
  d: createHexagonPath(
    VIEW_BOX_WIDTH / 2 + column * Math.sqrt(3) * CELL_RADIUS,
    VIEW_BOX_HEIGHT / 2 + row * 1.5 * CELL_RADIUS,
    CELL_RADIUS - 4,
  ),
  ...opacities,
}));

/** An icon in a lit cell, among cells that fade out. */
export function HexIllustration({
  icon,
  color = 'accent',
  height = VIEW_BOX_HEIGHT,
}: HexIllustrationProps) {
  const scale = height / VIEW_BOX_HEIGHT;
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg
        width={VIEW_BOX_WIDTH * scale}
        height={height}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        {CELLS.map(cell => (
          <Path
            key={cell.d}
            {...cell}
            fill={colors[color]}
            stroke={colors[color]}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      <View style={styles.badge}>
        <HexBadge size={(2 * CELL_RADIUS + 2) * scale} color={color}>
          <Icon name={icon} size={28 * scale} color={color} />
        </HexBadge>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
  badge: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
