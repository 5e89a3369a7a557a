import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';
import { colors, type ColorName } from '../constants/theme';
import { createHexagonPath } from '../utils/hexagonPath';

interface HexBadgeProps {
  size: number;
  color: ColorName;
  /** Overrides the hexagon's fill and outline. */
  paint?: PathProps;
  children?: ReactNode;
}

/** A tinted, outlined hexagon around decorative content. */
export function HexBadge({ size, color, paint, children }: HexBadgeProps) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Path
          d={createHexagonPath(size / 2, size / 2, size / 2 - 1.5)}
          fill={colors[color]}
          fillOpacity={0.16}
          stroke={colors[color]}
          strokeWidth={size > 56 ? 2 : 1.5}
          strokeLinejoin="round"
          {...paint}
        />
      </Svg>
      <View style={styles.content}>{children}</View>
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
