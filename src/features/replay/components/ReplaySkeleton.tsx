import { StyleSheet } from 'react-native';
import { Screen } from '../../../shared/components/Screen';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { radii } from '../../../shared/constants/theme';

const PANEL_HEIGHT = 208;

export function ReplaySkeleton() {
  return (
    <Screen>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={PANEL_HEIGHT} borderRadius={radii.panel} />
      </Skeleton>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end' },
});
