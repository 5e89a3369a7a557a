import type { ScreenProps } from '../../../shared/types/navigation';
import { EntryDetail, useEntry } from '../../drives';
import { TripActions } from '../components/TripActions';
import { TripDrivesCard } from '../components/TripDrivesCard';

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>) {
  const { tripId } = route.params;
  const entry = useEntry(tripId).data;
  const trip = entry?.type === 'trip' && entry;

  return (
    <EntryDetail
      entryId={tripId}
      entryType="trip"
      itinerary={trip && <TripDrivesCard drives={trip.drives} />}
      renderActions={menuProps =>
        trip && <TripActions trip={trip} {...menuProps} />
      }
    />
  );
}
