import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { radii, sizes, spacing } from '../../../shared/constants/theme';

export function DriveDetailSkeleton() {
  return (
    <Skeleton style={styles.container}>
      <View style={styles.row}>
        <SkeletonBlock width="30%" height={58} />
        <SkeletonBlock width="30%" height={58} />
        <SkeletonBlock width="30%" height={58} />
      </View>
      <View style={styles.row}>
        <SkeletonBlock
          width="49%"
          height={sizes.button}
          borderRadius={radii.full}
        />
        <SkeletonBlock
          width="49%"
          height={sizes.button}
          borderRadius={radii.full}
        />
      </View>
      <SkeletonBlock height={220} borderRadius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
