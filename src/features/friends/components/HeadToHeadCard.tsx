import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HeadToHead } from '../../../../common/api';
import { Card, cardStyles } from '../../../shared/components/Card';
import { Notice } from '../../../shared/components/Notice';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { compareStatistics, STATISTICS } from '../utils/compareStatistics';
import { StatisticComparisonRow } from './StatisticComparisonRow';

export function HeadToHeadCard({ own, friend }: HeadToHead) {
  const { t } = useTranslation('friends');
  const comparisons = compareStatistics(
    own.statistics,
    friend.statistics,
    useFormatters(),
  );
  return (
    <>
      {own.statistics.driveCount + friend.statistics.driveCount === 0 && (
        <Notice
          icon="flag-checkered"
          color="textSecondary"
          message={t('headToHead.noDrives')}
        />
      )}
      <Card style={styles.card}>
        {comparisons.map(statistic => (
          <StatisticComparisonRow
            key={statistic.name}
            statistic={statistic}
            friendName={friend.displayName}
          />
        ))}
      </Card>
    </>
  );
}

export function HeadToHeadSkeleton() {
  return (
    <Skeleton style={[cardStyles.card, styles.card]}>
      {STATISTICS.map(({ name }) => (
        <View key={name} style={styles.skeletonRow}>
          <SkeletonBlock width="18%" height={24} />
          <SkeletonBlock width="28%" height={12} />
          <SkeletonBlock width="18%" height={24} />
          <SkeletonBlock width="100%" height={6} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg + spacing.xs, paddingBottom: spacing.xl },
  skeletonRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
});
