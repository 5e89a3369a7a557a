import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../../../shared/constants/theme';
import type { MapInsets } from '../../../shared/types/map';
import type { CardRoute } from '../utils/buildCardRoute';
import type { CardVariant } from '../utils/cardLayout';
import { projectCardRoute } from '../utils/projectCardRoute';
import { CardCanvas } from './CardFrame';
import { CardGlow } from './CardGlow';
import { CardRouteLine } from './CardRouteLine';
import { CardTownLabels } from './CardTownLabels';

interface CardArtworkProps {
  route: CardRoute;
  variant: CardVariant;
  insetsPx: MapInsets;
}

const LINE_WIDTHS_PX = { withCells: 9, withoutCells: 14 };

/** Covers the whole card, because the glow and the halo extend beyond the route's area. */
export function CardArtwork({ route, variant, insetsPx }: CardArtworkProps) {
  const gradientId = useId();
  const paint = `url(#${gradientId})`;
  const drawing = projectCardRoute(route, variant, insetsPx);

  return (
    <>
      <CardCanvas>
        <CardGlow insetsPx={insetsPx} />
        {drawing && (
          <>
            <Defs>
              <LinearGradient
                id={gradientId}
                gradientUnits="userSpaceOnUse"
                {...drawing.gradientAxis}
              >
                <Stop offset={0} stopColor={colors.clubCellColor} />
                <Stop offset={0.7} stopColor={colors.accent} />
              </LinearGradient>
            </Defs>
            {[...drawing.latticeLayers, ...drawing.cellLayers].map(
              (layer, index) => (
                <Path
                  key={index}
                  fill={paint}
                  stroke={paint}
                  strokeWidth={2}
                  strokeLinejoin="round"
                  {...layer}
                />
              ),
            )}
            <CardRouteLine
              linePath={drawing.linePath}
              gapPath={drawing.gapPath}
              paint={paint}
              widthPx={
                drawing.cellLayers.length > 0
                  ? LINE_WIDTHS_PX.withCells
                  : LINE_WIDTHS_PX.withoutCells
              }
            />
          </>
        )}
      </CardCanvas>
      {drawing && <CardTownLabels labels={drawing.labels} />}
    </>
  );
}
