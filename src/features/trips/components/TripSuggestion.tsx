import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DismissibleCard } from '../../../shared/components/DismissibleCard';
import { applyOpacity, colors } from '../../../shared/constants/theme';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useToast } from '../../../shared/hooks/useToast';
import type { DriveEntry } from '../../../shared/types/history';
import { formatTimeRange } from '../../drives';
import { useTripMutations } from '../hooks/tripQueries';

interface TripSuggestionProps {
  /** Oldest first. */
  drives: DriveEntry[];
}

export function TripSuggestion({ drives }: TripSuggestionProps) {
  const { t } = useTranslation(['trips', 'drives']);
  const { combineDrives, dismissSuggestion } = useTripMutations();
  const timeRange = formatTimeRange(drives, useFormatters());
  const showToast = useToast();
  const driveIds = drives.map(drive => drive.id);
  const combineAction = useAsyncAction(() =>
    combineDrives(driveIds, () => showToast(t('suggestion.done'))),
  );
  const dismissAction = useAsyncAction(() => dismissSuggestion(driveIds));

  return (
    <DismissibleCard
      title={t('suggestion.title')}
      message={`${t('drives:driveCount', { count: drives.length })} · ${timeRange}`}
      action={{
        label: t('suggestion.combine'),
        isLoading: combineAction.isPending,
        onPress: combineAction.run,
      }}
      dismissLabel={t('suggestion.dismiss')}
      onDismiss={dismissAction.run}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.background,
    borderStyle: 'dashed',
    borderColor: applyOpacity(colors.accent, 0.35),
  },
});
