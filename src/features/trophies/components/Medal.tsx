import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors, type ColorName } from '../../../shared/constants/theme';
import {
  createHexagonPath,
  listHexagonVertices,
} from '../../../shared/utils/hexagonPath';

interface MedalProps {
  size: number;
  color: ColorName;
  /** SVG shapes in a 120 by 120 view box. They inherit a metallic fill, and `color` as `currentColor`. */
  children?: ReactNode;
}

const CENTER = 60;
const RIM_RADIUS = 57;
const FACE_RADIUS = 48;
const RIM_PATH = createHexagonPath(CENTER, CENTER, RIM_RADIUS);
const FACE_PATH = createHexagonPath(CENTER, CENTER, FACE_RADIUS);

/** Clockwise from the upper right. Positive values lighten a facet, and negative ones darken it. */
const FACET_BRIGHTNESSES = [0.2, -0.2, -0.45, -0.28, 0.05, 0.5];

const FACETS = listHexagonVertices(CENTER, CENTER, RIM_RADIUS).map(
  (start, index, vertices) => {
    const end = vertices[(index + 1) % vertices.length]!;
    const brightness = FACET_BRIGHTNESSES[index]!;
    return {
      d: `M${CENTER} ${CENTER}L${start.x} ${start.y}L${end.x} ${end.y}Z`,
      fill: brightness > 0 ? colors.textPrimary : colors.background,
      fillOpacity: Math.abs(brightness),
    };
  },
);

/** A hexagonal medal with a bevelled rim. */
export function Medal({ size, color, children }: MedalProps) {
  const faceGradientId = useId();
  const metalGradientId = useId();
  const metal = colors[color];

  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${2 * CENTER} ${2 * CENTER}`}
        color={metal}
      >
        <Defs>
          <LinearGradient id={faceGradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={metal} stopOpacity={0.08} />
            <Stop offset={1} stopColor={metal} stopOpacity={0.3} />
          </LinearGradient>
          <LinearGradient id={metalGradientId} x1={0} y1={0} x2={0.5} y2={1}>
            <Stop offset={0} stopColor={colors.textPrimary} />
            <Stop offset={0.6} stopColor={metal} />
          </LinearGradient>
        </Defs>
        <Path d={RIM_PATH} fill={metal} />
        {FACETS.map(facet => (
          <Path key={facet.d} {...facet} />
        ))}
        <Path d={FACE_PATH} fill={colors.background} />
        <Path d={FACE_PATH} fill={`url(#${faceGradientId})`} />
        <G fill={`url(#${metalGradientId})`}>{children}</G>
      </Svg>
    </View>
  );
}
