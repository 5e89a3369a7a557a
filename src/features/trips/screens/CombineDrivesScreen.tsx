import { useTranslation } from 'react-i18next';
import { RowsSkeleton } from '../../../shared/components/RowsSkeleton';
import { Screen } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/types/navigation';
import { DriveUnavailable } from '../../drives';
import { DrivePicker } from '../components/DrivePicker';
import { useTripCandidates } from '../hooks/tripQueries';

export function CombineDrivesScreen({
  navigation,
  route,
}: ScreenProps<'CombineDrives'>) {
  const { t } = useTranslation('trips');
  const { data, isError, refetch } = useTripCandidates(route.params.entryId);

  /** The trip replaces this screen and the detail that opened it. */
  function showTrip(tripId: string) {
    if (navigation.isFocused()) {
      navigation.pop(2);
      navigation.push('TripDetail', { tripId });
    }
  }

  if (isError || data === null) {
    return <DriveUnavailable isError={isError} onRetry={refetch} />;
  }
  return data ? (
    <DrivePicker {...data} onCombined={showTrip} />
  ) : (
    <Screen title={t('picker.title')}>
      <RowsSkeleton />
    </Screen>
  );
}
