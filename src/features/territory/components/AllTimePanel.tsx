import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/constants/theme';
import { useLocalTotals } from '../hooks/cellQueries';
import { INTENSITY_STYLES } from '../utils/cellStyles';
import { CellSwatch } from './CellSwatch';
import { CellTotals } from './CellTotals';
import { EmptyTerritoryPanel } from './EmptyTerritoryPanel';
import { LocalErrorPanel } from './ErrorPanels';
import { MapPanel } from './MapPanel';
import { PanelCaption } from './PanelCaption';
import { TotalsSkeletonPanel } from './SkeletonPanels';

interface AllTimePanelProps {
  /** True while the map draws parent cells, whose brightness shows coverage. */
  isAggregated: boolean;
}

function IntensityLegend({ isAggregated }: AllTimePanelProps) {
  const { t } = useTranslation('territory');
  const scale = isAggregated ? 'coverage' : 'driveCount';
  return (
    <View
      accessible
      aria-label={t(`allTime.legend.${scale}.description`)}
      style={styles.legend}
    >
      <PanelCaption>{t(`allTime.legend.${scale}.min`)}</PanelCaption>
      {INTENSITY_STYLES.map(style => (
        <CellSwatch key={style.fillOpacity} {...style} />
      ))}
      <PanelCaption>{t(`allTime.legend.${scale}.max`)}</PanelCaption>
    </View>
  );
}

export function AllTimePanel({ isAggregated }: AllTimePanelProps) {
  const { t } = useTranslation('territory');
  const { data: totals, isError } = useLocalTotals();

  if (isError) {
    return <LocalErrorPanel />;
  }
  if (!totals) {
    return <TotalsSkeletonPanel />;
  }
  if (totals.cellCount === 0) {
    return <EmptyTerritoryPanel />;
  }
  return (
    <MapPanel footer={<IntensityLegend isAggregated={isAggregated} />}>
      <CellTotals
        {...totals}
        cellLabel={t('allTime.cells')}
        areaLabel={t('allTime.area')}
      />
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
