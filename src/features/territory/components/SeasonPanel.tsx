import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { SeasonTerritory } from '../hooks/seasonQueries';
import { CellTotals } from './CellTotals';
import { ServerErrorPanel } from './ErrorPanels';
import { MapPanel } from './MapPanel';
import { MAX_PANEL_FONT_SCALE, PanelCaption } from './PanelCaption';
import { SeasonCountdown } from './SeasonCountdown';
import { TotalsSkeletonPanel } from './SkeletonPanels';

interface SeasonPanelProps {
  query: SeasonTerritory['seasonQuery'];
  /** True while the map draws parent cells. */
  isAggregated: boolean;
}

function selectHint(
  cellCount: number,
  lostCellCount: number,
  isAggregated: boolean,
) {
  if (lostCellCount > 0) {
    return isAggregated ? 'lostParents' : 'lost';
  }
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
  const lostCellCount = season.lostCells?.cellCount ?? 0;
  const hint = selectHint(season.cellCount, lostCellCount, isAggregated);
  return (
    <MapPanel
      footer={
        <PanelCaption>
          {t(`season.hint.${hint}`, { count: lostCellCount })}
        </PanelCaption>
      }
    >
      <View style={styles.heading}>
        <Text variant="control" maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}>
          {t('season.name', { month: formatMonth(season.seasonId) })}
        </Text>
        <SeasonCountdown endsAt={season.endsAt} />
      </View>
      <CellTotals
        cellCount={season.cellCount}
        cellLabel={t('season.cells', { count: season.cellCount })}
        areaLabel={t('season.area')}
        cityRank={season.cityRanking?.rank}
      />
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
});
