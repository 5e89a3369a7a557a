import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { HistoryEntry } from '../../../shared/types/history';
import type { DriveCard } from '../hooks/cardQueries';
import { buildCardContent } from '../utils/cardContent';
import {
  BLOCK_HEIGHTS_PX,
  computeRouteInsetsPx,
  type CardVariant,
} from '../utils/cardLayout';
import { convertToPoints } from '../utils/cardUnits';
import { computeTitleLayout } from '../utils/titleLayout';
import { CardArtwork } from './CardArtwork';
import { CardFrame } from './CardFrame';
import { CardHeader } from './CardHeader';
import { CardProfile } from './CardProfile';
import { CardStatisticGrid } from './CardStatisticGrid';
import { CardTotals } from './CardTotals';

interface ShareCardProps {
  entry: HistoryEntry;
  card: DriveCard;
  variant: CardVariant;
}

const DIVIDER_MARGIN_PX = 12;

export const ShareCard = memo(function ShareCardContent({
  entry,
  card: { route, townTitle },
  variant,
}: ShareCardProps) {
  const { distance, totals, statistics, ...header } = buildCardContent(
    entry,
    townTitle,
    variant,
    useFormatters(),
  );
  const profile = route.elevationProfile;
  const titleLayout = computeTitleLayout(header.title);
  const insetsPx = computeRouteInsetsPx({
    variant,
    titleHeightPx: titleLayout.heightPx,
    hasSubtitle: header.subtitle !== null,
    hasProfile: profile !== null,
    statisticCount: statistics.length,
  });

  return (
    <CardFrame
      artwork={
        <CardArtwork route={route} variant={variant} insetsPx={insetsPx} />
      }
      header={<CardHeader {...header} titleLayout={titleLayout} />}
      footer={
        <>
          <CardTotals variant={variant} distance={distance} totals={totals} />
          {variant === 'detailed' && (
            <>
              {profile ? (
                <CardProfile profile={profile} />
              ) : (
                <View style={styles.divider} />
              )}
              <CardStatisticGrid statistics={statistics} />
            </>
          )}
        </>
      }
    />
  );
});

const styles = StyleSheet.create({
  divider: {
    height: convertToPoints(BLOCK_HEIGHTS_PX.divider - DIVIDER_MARGIN_PX),
    marginBottom: convertToPoints(DIVIDER_MARGIN_PX),
    borderBottomWidth: convertToPoints(2),
    borderColor: applyOpacity(colors.textSecondary, 0.2),
  },
});
