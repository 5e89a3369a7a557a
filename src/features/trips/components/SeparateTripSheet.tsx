import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../shared/components/ConfirmationSheet';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useToast } from '../../../shared/hooks/useToast';
import type { TripEntry } from '../../../shared/types/history';
import { logError } from '../../../shared/utils/logError';
import { useTripMutations } from '../hooks/tripQueries';

interface SeparateTripSheetProps {
  trip: TripEntry;
  onClose(): void;
}

export function SeparateTripSheet({ trip, onClose }: SeparateTripSheetProps) {
  const { t } = useTranslation(['trips', 'common']);
  const navigation = useAppNavigation();
  const { separateTrip } = useTripMutations();
  const showToast = useToast();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function leaveTrip() {
    onClose();
    navigation.goBack();
    showToast(t('separation.done'));
  }

  const separateAction = useAsyncAction(
    () => separateTrip(trip.id, leaveTrip),
    error => {
      logError(`Separating trip ${trip.id}`, error);
      setErrorMessage(t('common:actionError'));
    },
  );

  return (
    <ConfirmationSheet
      isVisible
      isDestructive={false}
      title={t('separation.title')}
      message={t(trip.name ? 'separation.namedMessage' : 'separation.message', {
        driveCount: trip.drives.length,
        name: trip.name,
      })}
      confirmLabel={t('actions.separate')}
      isPending={separateAction.isPending}
      errorMessage={errorMessage}
      onConfirm={separateAction.run}
      onClose={onClose}
    />
  );
}
