import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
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
  const { t } = useTranslation(['territory', 'statistics']);
  const navigation = useAppNavigation();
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
    <MapPanel
      footer={
        <>
          <IntensityLegend isAggregated={isAggregated} />
          <IconButton
            isPlain
            icon="export-variant"
            color="accent"
            accessibilityLabel={t('statistics:share.allTime')}
            onPress={() => navigation.navigate('ShareMap')}
            style={styles.shareButton}
          />
        </>
      }
    >
      <CellTotals
        {...totals}
        cellLabel={t('allTime.cells', { count: totals.cellCount })}
        areaLabel={t('allTime.area')}
      />
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  shareButton: { margin: -spacing.md, marginLeft: 0 },
  legend: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
