import { Circle, Path } from 'react-native-svg';
import type { Point } from '../../../../domain/geometry/mercator';
import { colors } from '../../../../shared/constants/theme';
import { buildLinePath } from '../../utils/canvas';

interface RouteLineProps {
  /** At least one canvas point. */
  points: readonly Point[];
}

export function RouteLine({ points }: RouteLineProps) {
  const path = buildLinePath(points);
  const start = points[0]!;
  const end = points[points.length - 1]!;

  return (
    <>
      <Path
        d={path}
        stroke={colors.accent}
        strokeOpacity={0.16}
        strokeWidth={16}
      />
      <Path d={path} stroke={colors.background} strokeWidth={8} />
      <Path d={path} stroke={colors.accent} strokeWidth={4} />
      <Circle
        cx={start.x}
        cy={start.y}
        r={6}
        fill={colors.background}
        stroke={colors.textPrimary}
        strokeWidth={3}
      />
      <Circle
        cx={end.x}
        cy={end.y}
        r={6.5}
        fill={colors.textPrimary}
        stroke={colors.background}
        strokeWidth={2}
      />
    </>
  );
}
