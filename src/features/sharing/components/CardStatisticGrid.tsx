import { StyleSheet, View } from 'react-native';
import type { CardStatistic } from '../utils/cardContent';
import { BLOCK_HEIGHTS_PX, STATISTIC_COLUMN_COUNT } from '../utils/cardLayout';
import { convertToPoints } from '../utils/cardUnits';
import { CardNumber, CardText } from './CardText';

interface CardStatisticGridProps {
  statistics: readonly CardStatistic[];
}

/** Fills its rows evenly. Each column is as wide as its longest label or number. */
export function CardStatisticGrid({ statistics }: CardStatisticGridProps) {
  const rowCount = Math.ceil(statistics.length / STATISTIC_COLUMN_COUNT);
  const columnCount = Math.ceil(statistics.length / rowCount);
  const columns = Array.from({ length: columnCount }, (_, columnIndex) =>
    statistics.filter(
      (_statistic, index) => index % columnCount === columnIndex,
    ),
  );

  return (
    <View style={styles.grid}>
      {columns.map((column, columnIndex) => (
        <View key={columnIndex}>
          {column.map(({ label, value, unit }) => (
            <View key={label} style={styles.statistic}>
              <CardNumber value={value} unit={unit} sizePx={66} />
              <CardText sizePx={38} color="textSecondary">
                {label}
              </CardText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', justifyContent: 'space-between' },
  statistic: {
    height: convertToPoints(BLOCK_HEIGHTS_PX.statisticRow),
    justifyContent: 'flex-end',
  },
});
