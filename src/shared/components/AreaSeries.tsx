import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../constants/theme';

interface AreaSeriesProps {
  /** At least one point, in ascending order of `x`. */
  points: readonly { x: number; y: number }[];
  baselineY: number;
  lineWidth: number;
  color?: string;
}

/** A line above an area that fades towards `baselineY`. Render it inside an `Svg`. */
export function AreaSeries({
  points,
  baselineY,
  lineWidth,
  color = colors.accent,
}: AreaSeriesProps) {
  const gradientId = useId();
  const vertices = points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  const linePath = `M${vertices.join('L')}`;

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.42} />
          <Stop offset={1} stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path
        d={`${linePath}V${baselineY}H${points[0]!.x}Z`}
        fill={`url(#${gradientId})`}
      />
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={lineWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
