import { useId } from 'react';
import { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import type { Point } from '../../../../domain/geometry/mercator';
import { colors } from '../../../../shared/constants/theme';

interface GlowProps {
  center: Point;
  radiusX: number;
  radiusY?: number;
  opacity: number;
  color?: string;
}

export function Glow({
  center,
  radiusX,
  radiusY = radiusX,
  opacity,
  color = colors.accent,
}: GlowProps) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.35} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse
        cx={center.x}
        cy={center.y}
        rx={radiusX}
        ry={radiusY}
        fill={`url(#${gradientId})`}
      />
    </>
  );
}
