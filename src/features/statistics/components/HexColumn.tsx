import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../../../shared/constants/theme';

interface HexColumnProps {
  width: number;
  /** The distance between the base and the top. Null draws an empty base. */
  height: number | null;
}

/** The top and the base are hexagons, foreshortened to this fraction of their width. */
const FACE_HEIGHT_FACTOR = 0.36;

/** A chart's bar, drawn as a hexagonal prism. */
export function HexColumn(props: HexColumnProps) {
  const gradientId = useId();
  // On a phone, react-native-svg truncates a fractional size, which would clip the outline.
  const width = Math.round(props.width);
  const height = props.height && Math.round(props.height);
  const faceHeight = Math.round(FACE_HEIGHT_FACTOR * width);
  const [stepX, stepY] = [width / 4, faceHeight / 2];
  const topPath = `M0 ${stepY}L${stepX} 0H${3 * stepX}L${width} ${stepY}L${3 * stepX} ${faceHeight}H${stepX}Z`;

  if (height === null) {
    return (
      <Svg width={width} height={faceHeight}>
        <Path d={topPath} fill={colors.textSecondary} fillOpacity={0.16} />
      </Svg>
    );
  }
  const sides = [
    { x: 0, y: stepY, spanX: stepX, spanY: stepY, opacity: 0.9 },
    { x: stepX, y: faceHeight, spanX: 2 * stepX, spanY: 0, opacity: 0.68 },
    { x: 3 * stepX, y: faceHeight, spanX: stepX, spanY: -stepY, opacity: 0.42 },
  ];
  return (
    <Svg width={width} height={height + faceHeight}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.accent} />
          <Stop
            offset={1}
            stopColor={colors.clubCellColor}
            stopOpacity={0.55}
          />
        </LinearGradient>
      </Defs>
      {sides.map(({ x, y, spanX, spanY, opacity }) => (
        <Path
          key={x}
          d={`M${x} ${y}l${spanX} ${spanY}v${height}L${x} ${y + height}Z`}
          fill={`url(#${gradientId})`}
          fillOpacity={opacity}
        />
      ))}
      <Path d={topPath} fill={colors.accent} />
      <Path d={topPath} fill={colors.textPrimary} fillOpacity={0.45} />
    </Svg>
  );
}
