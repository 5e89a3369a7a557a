import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  Ellipse,
  G,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { colors } from '../../../shared/constants/theme';
import { createHexagonPath } from '../../../shared/utils/hexagonPath';
import { CAR_SHAPES, CAR_VIEW_WIDTH, GROUND_Y } from '../constants/carShapes';
import type { BodyStyle } from '../utils/getBodyStyle';
import { CarDrawing } from './CarDrawing';
import { CarOutline } from './CarOutline';

interface CarIllustrationProps {
  /** Null draws the outline of a missing car. */
  bodyStyle: BodyStyle | null;
}

const VIEW_HEIGHT = 184;
const CENTER_X = CAR_VIEW_WIDTH / 2;
const CELL_RADIUS = 28;
const FLOOR_RADIUS = 215;
/** The vertical scale that lays the grid flat. */
const FLOOR_SCALE_Y = 0.38;

const FLOOR_CELLS = [-2, -1, 0, 1, 2].flatMap(row =>
  [-4, -3, -2, -1, 0, 1, 2, 3].flatMap(column => {
    const x = (column + Math.abs(row % 2) / 2) * Math.sqrt(3) * CELL_RADIUS;
    const y = row * 1.5 * CELL_RADIUS;
    const opacity = 1 - Math.hypot(x, y) / FLOOR_RADIUS;
    return opacity > 0.1
      ? { d: createHexagonPath(x, y, CELL_RADIUS - 3), opacity }
      : [];
  }),
);

/** A car on a lit floor of hexagons. It fills the available width. */
export const CarIllustration = memo(function CarIllustrationContent({
  bodyStyle,
}: CarIllustrationProps) {
  const id = useId();
  const lightColor = bodyStyle ? colors.accent : colors.textMuted;

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CAR_VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Defs>
          <RadialGradient id={`${id}glow`}>
            <Stop offset={0} stopColor={lightColor} stopOpacity={0.3} />
            <Stop offset={1} stopColor={lightColor} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id={`${id}shadow`}>
            <Stop
              offset={0.7}
              stopColor={colors.background}
              stopOpacity={0.95}
            />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse
          cx={CENTER_X}
          cy={VIEW_HEIGHT / 2}
          rx={CENTER_X}
          ry={VIEW_HEIGHT / 2}
          fill={`url(#${id}glow)`}
        />
        <G
          transform={`translate(${CENTER_X} ${GROUND_Y}) scale(1 ${FLOOR_SCALE_Y})`}
        >
          {FLOOR_CELLS.map(({ d, opacity }) => (
            <Path
              key={d}
              d={d}
              fill={lightColor}
              fillOpacity={0.16 * opacity}
              stroke={lightColor}
              strokeOpacity={0.7 * opacity}
              // Android misplaces a non-scaling stroke under a transform and a view box.
              strokeWidth={1.8}
            />
          ))}
        </G>
        <Ellipse
          cx={CENTER_X}
          cy={GROUND_Y - 2}
          rx={CENTER_X - 16}
          ry={13}
          fill={`url(#${id}shadow)`}
        />
        {bodyStyle ? (
          <CarDrawing shape={CAR_SHAPES[bodyStyle]} />
        ) : (
          <CarOutline
            shape={CAR_SHAPES.sedan}
            color="textMuted"
            strokeWidth={1.5}
          />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  illustration: { width: '100%', aspectRatio: CAR_VIEW_WIDTH / VIEW_HEIGHT },
});
