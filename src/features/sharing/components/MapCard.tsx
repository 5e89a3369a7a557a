import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { computeAreaM2 } from '../../../../common/cells';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useServices } from '../../../shared/hooks/useServices';
import { getToday } from '../../../shared/utils/localDay';
import type { MapCardContent } from '../hooks/mapCardQueries';
import { computeTitleLayout } from '../utils/titleLayout';
import { CardFrame } from './CardFrame';
import { CardHeader } from './CardHeader';
import { CardTotals } from './CardTotals';
import { MapCardArtwork } from './MapCardArtwork';

export type MapExtent = keyof MapCardContent['drawings'];

interface MapCardProps {
  content: MapCardContent;
  extent: MapExtent;
}

export const MapCard = memo(function MapCardView({
  content,
  extent,
}: MapCardProps) {
  const { t } = useTranslation('sharing');
  const { formatArea, formatMonthAndYear, formatNumber } = useFormatters();
  const { drawings, cellCount, townCount, territoryCount } = content;
  const title = t('map.title');
  const month = formatMonthAndYear(getToday(useServices().clock));
  const drawing = drawings[extent] ?? drawings.everywhere;
  const shownCount = drawing.tiles.length + 1;
  const extentLabels = {
    everywhere:
      shownCount < territoryCount
        ? t('map.shownAreas', { shownCount, territoryCount })
        : null,
    closeUp: drawing.townName,
  };
  const counts = [
    { label: t('card.cells'), count: cellCount },
    { label: t('card.towns', { count: townCount }), count: townCount },
  ];

  return (
    <CardFrame
      artwork={<MapCardArtwork drawing={drawing} />}
      header={
        <CardHeader
          date={[month, extentLabels[extent]].filter(Boolean).join(' · ')}
          title={title}
          subtitle={null}
          titleLayout={computeTitleLayout(title)}
        />
      }
      footer={
        <CardTotals
          variant="detailed"
          statistics={[
            {
              label: t('card.explored'),
              ...formatArea(computeAreaM2(cellCount)),
            },
            ...counts.flatMap(({ label, count }) =>
              count > 0 ? { label, value: formatNumber(count) } : [],
            ),
          ]}
        />
      }
    />
  );
});
