import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { SeasonTerritory } from '../hooks/seasonQueries';
import { CellTotals } from './CellTotals';
import { ServerErrorPanel } from './ErrorPanels';
import { MapPanel } from './MapPanel';
import { PanelCaption } from './PanelCaption';
import { TotalsSkeletonPanel } from './SkeletonPanels';

interface SeasonPanelProps {
  query: SeasonTerritory['seasonQuery'];
  /** True while the map draws parent cells. */
  isAggregated: boolean;
}

function selectHint(cellCount: number, isAggregated: boolean) {
  if (cellCount === 0) {
    return 'empty';
  }
  return isAggregated ? 'parents' : 'cells';
}

export function SeasonPanel({
  query: { data: season, error },
  isAggregated,
}: SeasonPanelProps) {
  const { t } = useTranslation('territory');
  const { formatMonth } = useFormatters();

  if (!season) {
    return error ? <ServerErrorPanel error={error} /> : <TotalsSkeletonPanel />;
  }
  const hint = selectHint(season.cellCount, isAggregated);
  return (
    <MapPanel footer={<PanelCaption>{t(`season.hint.${hint}`)}</PanelCaption>}>
      <CellTotals
        cellCount={season.cellCount}
        cellLabel={t('season.cells', { month: formatMonth(season.seasonId) })}
        areaLabel={t('season.area')}
      />
    </MapPanel>
  );
}
