import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { ReadErrorState } from '../../../shared/components/ReadErrorState';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { useDrivePlaces } from '../hooks/placeQueries';
import { PlaceRow } from './PlaceRow';

interface DrivePlacesCardProps {
  driveId: string;
}

/** Links to the start place and the end place of a done drive. */
export function DrivePlacesCard({ driveId }: DrivePlacesCardProps) {
  const { t } = useTranslation('places');
  const { data: places, status, refetch } = useDrivePlaces(driveId);

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" color="textMuted">
        {t('title')}
      </Text>
      {status === 'pending' && (
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock height={40} />
          <SkeletonBlock height={40} />
        </Skeleton>
      )}
      {status === 'error' && <ReadErrorState isCompact onRetry={refetch} />}
      {status === 'success' &&
        places?.map((place, index) => (
          <PlaceRow
            key={index}
            place={place}
            caption={t(index === 0 ? 'drive.start' : 'drive.end')}
            trailing={<Icon name="chevron-right" color="textMuted" />}
          />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
  skeleton: { gap: spacing.xl, paddingVertical: spacing.sm },
});
