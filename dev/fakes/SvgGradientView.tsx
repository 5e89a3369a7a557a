import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { GradientViewProps } from '../../src/shared/types/device';

/** Replaces react-native-linear-gradient, which has no web build. */
export function SvgGradientView({
  colors,
  locations,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
  children,
}: GradientViewProps) {
  const gradientId = useId();
  return (
    <View style={[styles.container, style]}>
      <View style={styles.gradient}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient
              id={gradientId}
              x1={start.x}
              y1={start.y}
              x2={end.x}
              y2={end.y}
            >
              {colors.map((color, index) => (
                <Stop
                  key={index}
                  offset={locations?.[index] ?? index / (colors.length - 1)}
                  stopColor={color}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  gradient: { ...StyleSheet.absoluteFill, zIndex: -1, pointerEvents: 'none' },
});
