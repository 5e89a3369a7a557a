import { useId } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '../../../shared/constants/theme';
import type { MapInsets } from '../../../shared/types/map';
import { CARD_SIZE } from '../utils/cardLayout';

interface CardGlowProps {
  insetsPx: MapInsets;
}

/** How far the glow extends above and below the route's area. */
const GLOW_MARGIN_PX = 280;

/** A glow behind the route's area. Render it inside an `Svg`. */
export function CardGlow({ insetsPx }: CardGlowProps) {
  const gradientId = useId();
  const halfHeightPx =
    (CARD_SIZE.heightPx - insetsPx.top - insetsPx.bottom) / 2;
  const circle = {
    cx: CARD_SIZE.widthPx / 2,
    cy: insetsPx.top + halfHeightPx,
    r: halfHeightPx + GLOW_MARGIN_PX,
  };

  return (
    <>
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          {...circle}
        >
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.08} />
          <Stop
            offset={0.6}
            stopColor={colors.clubCellColor}
            stopOpacity={0.05}
          />
          <Stop offset={1} stopColor={colors.clubCellColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle {...circle} fill={`url(#${gradientId})`} />
    </>
  );
}
