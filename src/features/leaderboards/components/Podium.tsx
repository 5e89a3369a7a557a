import { StyleSheet, View } from 'react-native';
import type {
  Driver,
  LeaderboardMetric,
  LeaderboardRow,
} from '../../../../common/api';
import { RowsSkeleton } from '../../../shared/components/RowsSkeleton';
import { SkeletonBlock } from '../../../shared/components/Skeleton';
import { radii, spacing } from '../../../shared/constants/theme';
import { PodiumCard, VacantPodiumCard } from './PodiumCard';

interface PodiumProps {
  /** The first three are shown. */
  rows: readonly LeaderboardRow[];
  metric: LeaderboardMetric;
  onPress(driver: Driver): void;
}

/** From left to right. */
const ROW_INDICES = [1, 0, 2];

export function Podium({ rows, ...cardProps }: PodiumProps) {
  return (
    <View style={[styles.podium, styles.loadedPodium]}>
      {ROW_INDICES.map(rowIndex => {
        const row = rows[rowIndex];
        return (
          <View key={rowIndex} style={styles.column}>
            {row ? (
              <PodiumCard row={row} {...cardProps} />
            ) : (
              <VacantPodiumCard />
            )}
          </View>
        );
      })}
    </View>
  );
}

export function PodiumSkeleton() {
  return (
    <RowsSkeleton>
      <View style={styles.podium}>
        {ROW_INDICES.map(rowIndex => (
          <View key={rowIndex} style={styles.column}>
            <SkeletonBlock
              height={rowIndex === 0 ? 178 : 160}
              borderRadius={radii.card}
            />
          </View>
        ))}
      </View>
    </RowsSkeleton>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  loadedPodium: { marginBottom: spacing.sm },
  column: { flex: 1 },
});
