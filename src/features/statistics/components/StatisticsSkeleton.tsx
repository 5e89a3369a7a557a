import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { radii, spacing } from '../../../shared/constants/theme';

export function StatisticsSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={460} borderRadius={radii.card} />
      <SkeletonBlock width={96} height={12} />
      <SkeletonBlock height={300} borderRadius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg } });
