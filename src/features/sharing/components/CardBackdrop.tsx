import { useId } from 'react';
import { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../../shared/constants/theme';
import { CARD_SIZE } from '../utils/cardLayout';
import { getLatticePaths } from '../utils/latticePaths';

interface CardBackdropProps {
  /** The vertical centre and the height of the route's area. */
  centerY: number;
  heightPx: number;
  hasLattice: boolean;
}

/** A glow behind the route, and a decorative lattice that fades with it. Render it inside an `Svg`. */
export function CardBackdrop({
  centerY,
  heightPx,
  hasLattice,
}: CardBackdropProps) {
  const gradientId = useId();
  const paint = `url(#${gradientId})`;
  const { outlines, tiles } = getLatticePaths();

  return (
    <>
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={CARD_SIZE.widthPx / 2}
          cy={centerY}
          r={240 + heightPx / 2}
        >
          <Stop offset={0} stopColor={colors.accent} stopOpacity={1} />
          <Stop offset={0.45} stopColor={colors.accent} stopOpacity={0.6} />
          <Stop
            offset={0.8}
            stopColor={colors.clubCellColor}
            stopOpacity={0.2}
          />
          <Stop offset={1} stopColor={colors.clubCellColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect
        width={CARD_SIZE.widthPx}
        height={CARD_SIZE.heightPx}
        fill={paint}
        fillOpacity={0.09}
      />
      {hasLattice && (
        <>
          <Path d={tiles} fill={paint} fillOpacity={0.07} />
          <Path
            d={outlines}
            fill="none"
            stroke={paint}
            strokeOpacity={0.16}
            strokeWidth={2}
          />
        </>
      )}
    </>
  );
}
