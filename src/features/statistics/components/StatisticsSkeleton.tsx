import { StyleSheet, View } from 'react-native';
import { cardStyles } from '../../../shared/components/Card';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { spacing } from '../../../shared/constants/theme';
import { Grid } from './Grid';

const BAR_HEIGHTS = [72, 120, 96, 148, 56];
const TOTAL_WIDTHS = [104, 64, 72, 88];

export function StatisticsSkeleton() {
  return (
    <Skeleton style={[cardStyles.card, styles.card]}>
      <SkeletonBlock width={72} height={12} />
      <SkeletonBlock width={160} height={48} />
      <View style={styles.chart}>
        {BAR_HEIGHTS.map(height => (
          <SkeletonBlock key={height} width={34} height={height} />
        ))}
      </View>
      <Grid columnCount={2} rowGap={spacing.lg}>
        {TOTAL_WIDTHS.map(width => (
          <SkeletonBlock key={width} width={width} height={40} />
        ))}
      </Grid>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
    marginVertical: spacing.lg,
  },
});
