import { memo } from 'react';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { HistoryEntry } from '../../../shared/types/history';
import type { DriveCard } from '../hooks/cardQueries';
import { buildCardContent } from '../utils/cardContent';
import { computeRouteInsetsPx, type CardVariant } from '../utils/cardLayout';
import { computeTitleLayout } from '../utils/titleLayout';
import { CardArtwork } from './CardArtwork';
import { CardDivider } from './CardDivider';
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
          <CardTotals variant={variant} statistics={[distance, ...totals]} />
          {variant === 'detailed' && (
            <>
              {profile ? <CardProfile profile={profile} /> : <CardDivider />}
              <CardStatisticGrid statistics={statistics} />
            </>
          )}
        </>
      }
    />
  );
});
