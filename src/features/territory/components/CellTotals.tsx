import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computeAreaM2 } from '../../../../common/cells';
import { Statistic } from '../../../shared/components/Statistic';
import { spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { formatOrdinal } from '../utils/seasonText';

interface CellTotalsProps {
  cellCount: number;
  cellLabel: string;
  areaLabel: string;
  /** The cells first held this month. */
  newCellCount?: number;
  cityRank?: number;
}

const NUMBER_SIZE = 32;
/** From this count, the three numbers need a smaller size to share a row on a narrow phone. */
const LARGE_CELL_COUNT = 10_000;
const COMPACT_NUMBER_SIZE = 26;

export function CellTotals({
  cellCount,
  cellLabel,
  areaLabel,
  newCellCount,
  cityRank,
}: CellTotalsProps) {
  const { t } = useTranslation('territory');
  const { formatArea, formatNumber } = useFormatters();
  const layout = {
    size: cellCount < LARGE_CELL_COUNT ? NUMBER_SIZE : COMPACT_NUMBER_SIZE,
    style: styles.total,
  };

  return (
    <View style={styles.row}>
      <Statistic
        {...layout}
        label={cellLabel}
        value={formatNumber(cellCount)}
      />
      <Statistic
        {...layout}
        label={areaLabel}
        {...formatArea(computeAreaM2(cellCount))}
      />
      {newCellCount !== undefined && (
        <Statistic
          {...layout}
          label={t('allTime.thisMonth')}
          value={`+${formatNumber(newCellCount)}`}
          color={newCellCount > 0 ? 'success' : 'textSecondary'}
        />
      )}
      {cityRank !== undefined && (
        <Statistic
          {...layout}
          label={t('season.cityRank')}
          value={formatOrdinal(cityRank)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  total: { flexGrow: 1 },
});
