import type { ScreenProps } from '../../../shared/types/navigation';
import { DrivePlacesCard } from '../../places';
import { DriveSyncCard } from '../../sync';
import { DriveActions } from '../components/DriveActions';
import { DriveNotices } from '../components/DriveNotices';
import { EntryDetail } from '../components/EntryDetail';
import { TripLink } from '../components/TripLink';
import { useEntry } from '../hooks/driveQueries';

export function DriveDetailScreen({ route }: ScreenProps<'DriveDetail'>) {
  const { driveId } = route.params;
  const entry = useEntry(driveId).data;
  const drive = entry?.type === 'drive' && entry;

  return (
    <EntryDetail
      entryId={driveId}
      entryType="drive"
      introduction={
        drive && (
          <>
            {drive.tripId !== null && <TripLink tripId={drive.tripId} />}
            <DriveNotices drive={drive} />
          </>
        )
      }
      renderActions={menuProps =>
        drive && <DriveActions drive={drive} {...menuProps} />
      }
    >
      <DrivePlacesCard driveId={driveId} />
      {drive && <DriveSyncCard drive={drive} />}
    </EntryDetail>
  );
}
