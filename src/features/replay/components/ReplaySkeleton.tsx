import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { radii } from '../../../shared/constants/theme';

const PANEL_HEIGHT = 208;

export function ReplaySkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={PANEL_HEIGHT} borderRadius={radii.panel} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end' },
});
