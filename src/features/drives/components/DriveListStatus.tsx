import type { QueryStatus } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MessageState } from '../../../shared/components/MessageState';
import { ReadErrorState } from '../../../shared/components/ReadErrorState';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { radii, sizes, spacing } from '../../../shared/constants/theme';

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
  const { t } = useTranslation('drives');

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
  return (
    isEmpty && (
      <MessageState
        isCompact
        icon="steering"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    )
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm, padding: sizes.screenMargin },
});
