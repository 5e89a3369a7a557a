import type { QueryStatus } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { ReadErrorState } from '../../../shared/components/ReadErrorState';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { radii, sizes, spacing } from '../../../shared/constants/theme';
import { EmptyDriveList } from './EmptyDriveList';

interface DriveListStatusProps {
  status: QueryStatus;
  isEmpty: boolean;
  onRetry(): void;
}

/** The drive list's loading, error and empty states. */
export function DriveListStatus({
  status,
  isEmpty,
  onRetry,
}: DriveListStatusProps) {
  if (status === 'error') {
    return <ReadErrorState isCompact onRetry={onRetry} />;
  }
  if (status === 'pending') {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width={72} height={16} />
        {[0, 1, 2].map(index => (
          <SkeletonBlock key={index} height={90} borderRadius={radii.card} />
        ))}
      </Skeleton>
    );
  }
  return isEmpty && <EmptyDriveList />;
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm, padding: sizes.screenMargin },
});
