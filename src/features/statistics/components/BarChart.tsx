import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { METERS_PER_KILOMETER } from '../../../../common/units';
import {
  computeBarHeight,
  MAX_BARS_PER_ROW,
} from '../../../domain/periods/chartBars';
import { NumberText } from '../../../shared/components/NumberText';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { sizes, spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { ChartBar } from '../../../shared/types/periodStatistics';
import { getYear } from '../../../shared/utils/localDay';
import { useDriveListLink } from '../hooks/useDriveListLink';
import { formatBarLabel } from '../utils/periodLabels';
import { Grid } from './Grid';
import { HexColumn } from './HexColumn';

interface BarChartProps {
  bars: readonly ChartBar[];
  /** Adds the year to the label of each month or quarter. */
  hasYearLabels: boolean;
}

interface BarProps {
  bar: ChartBar;
  height: number | null;
  hasYearLabel: boolean;
}

const BAR_WIDTH = 34;
/** From here, a value at the usual size would touch its neighbours. */
const MIN_COMPACT_DISTANCE_M = 100_000 * METERS_PER_KILOMETER;
const MAX_HEIGHTS = { singleRow: 116, severalRows: 88 };

/** The whole column is the touch target, however short the bar. */
function Bar({ bar, height, hasYearLabel }: BarProps) {
  const formatters = useFormatters();
  return (
    <Touchable {...useDriveListLink(bar)} style={styles.column}>
      {bar.distanceM !== null && (
        <NumberText
          size={bar.distanceM < MIN_COMPACT_DISTANCE_M ? 15 : 12}
          value={formatters.formatDistance(bar.distanceM).value}
          allowFontScaling={false}
        />
      )}
      <HexColumn width={BAR_WIDTH} height={height} />
      <Text
        variant="small"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {formatBarLabel(bar, formatters)}
        {hasYearLabel && `\n${getYear(bar.firstDay)}`}
      </Text>
    </Touchable>
  );
}

/** Bars that would be too narrow to tap wrap into equal rows with one scale. */
export function BarChart({ bars, hasYearLabels }: BarChartProps) {
  const { t } = useTranslation('statistics');
  const rowCount = Math.ceil(bars.length / MAX_BARS_PER_ROW);
  const maxHeight =
    rowCount === 1 ? MAX_HEIGHTS.singleRow : MAX_HEIGHTS.severalRows;

  return (
    <View role="group" aria-label={t('chart.label')}>
      <Grid columnCount={Math.ceil(bars.length / rowCount)} rowGap={spacing.md}>
        {bars.map(bar => (
          <Bar
            key={bar.firstDay}
            bar={bar}
            height={computeBarHeight(bar, bars, maxHeight)}
            hasYearLabel={hasYearLabels && bar.unit !== 'year'}
          />
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
