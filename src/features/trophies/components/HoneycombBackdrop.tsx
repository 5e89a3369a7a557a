import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, type ColorName } from '../../../shared/constants/theme';
import { useSpringValue } from '../../../shared/hooks/useSpringValue';
import { createHexagonPath } from '../../../shared/utils/hexagonPath';

interface HoneycombBackdropProps {
  color: ColorName;
  height: number;
  children: ReactNode;
}

const VIEW_BOX_WIDTH = 360;
const VIEW_BOX_HEIGHT = 200;
const CELL_RADIUS = 14;
const ROW_COUNT = 9;
const COLUMN_COUNT = 15;
/** Successive cells cycle through these, which scatters the filled ones. */
const FILL_OPACITIES = [0, 0.6, 0, 0.18, 0, 0, 0.35, 0.1, 0, 0.5, 0];

/** Cells around the origin that fade out towards the ellipse inscribed in the view box. */
const CELLS = Array.from({ length: ROW_COUNT * COLUMN_COUNT }, (_, index) => {
  const row = Math.floor(index / COLUMN_COUNT) - (ROW_COUNT - 1) / 2;
  const column =
    (index % COLUMN_COUNT) - (COLUMN_COUNT - 1) / 2 + Math.abs(row % 2) / 2;
  const x = column * Math.sqrt(3) * CELL_RADIUS;
  const y = row * 1.5 * CELL_RADIUS;
  const opacity = 1 - 2 * Math.hypot(x / VIEW_BOX_WIDTH, y / VIEW_BOX_HEIGHT);
  return {
    d: createHexagonPath(x, y, CELL_RADIUS - 1.5),
    strokeOpacity: 0.6 * opacity,
    fillOpacity: FILL_OPACITIES[index % FILL_OPACITIES.length]! * opacity,
  };
}).filter(cell => cell.strokeOpacity > 0);

/** Presents a medal, which springs into the centre of a field of cells. */
export function HoneycombBackdrop({
  color,
  height,
  children,
}: HoneycombBackdropProps) {
  const scale = useSpringValue(1, 0.6);
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={height}
        viewBox={`${-VIEW_BOX_WIDTH / 2} ${-VIEW_BOX_HEIGHT / 2} ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        {CELLS.map(cell => (
          <Path
            key={cell.d}
            {...cell}
            fill={colors[color]}
            stroke={colors[color]}
          />
        ))}
      </Svg>
      <Animated.View style={[styles.content, { transform: [{ scale }] }]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
