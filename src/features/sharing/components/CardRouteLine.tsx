import { G, Path } from 'react-native-svg';
import { colors } from '../../../shared/constants/theme';

interface CardRouteLineProps {
  /** SVG path data. Either may be empty. */
  linePath: string;
  gapPath: string;
  paint: string;
  widthPx: number;
}

/** Stacked translucent strokes, in multiples of the line's width, approximate a blur on any phone. */
const GLOW_WIDTH_FACTORS = [9, 7.8, 6.7, 5.7, 4.8, 4, 3.4, 2.9, 2.5, 2.2];
const GLOW_OPACITY = 0.028;

/** The route as a neon tube: glow, dark casing, coloured core and a highlight. */
export function CardRouteLine({
  linePath,
  gapPath,
  paint,
  widthPx,
}: CardRouteLineProps) {
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {gapPath !== '' && (
        <Path
          d={gapPath}
          stroke={colors.textPrimary}
          strokeOpacity={0.75}
          strokeWidth={widthPx / 2}
          strokeDasharray={[widthPx, 1.5 * widthPx]}
        />
      )}
      {linePath !== '' && (
        <>
          {GLOW_WIDTH_FACTORS.map(factor => (
            <Path
              key={factor}
              d={linePath}
              stroke={paint}
              strokeOpacity={GLOW_OPACITY}
              strokeWidth={factor * widthPx}
            />
          ))}
          <Path
            d={linePath}
            stroke={colors.background}
            strokeOpacity={0.7}
            strokeWidth={1.7 * widthPx}
          />
          <Path d={linePath} stroke={paint} strokeWidth={widthPx} />
          <Path
            d={linePath}
            stroke={colors.textPrimary}
            strokeOpacity={0.75}
            strokeWidth={0.3 * widthPx}
          />
        </>
      )}
    </G>
  );
}
