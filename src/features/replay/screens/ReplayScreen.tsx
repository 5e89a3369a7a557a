import type { ScreenProps } from '../../../shared/types/navigation';
import { DriveUnavailable, useDriveContent } from '../../drives';
import { ReplayPlayer } from '../components/ReplayPlayer';
import { ReplaySkeleton } from '../components/ReplaySkeleton';
import { buildReplay } from '../utils/buildReplay';

export function ReplayScreen({ route }: ScreenProps<'Replay'>) {
  const {
    drive,
    content: replay,
    isError,
    retryLoad,
  } = useDriveContent(route.params.driveId, 'replay', buildReplay);

  if (isError || drive === null || replay === null) {
    return <DriveUnavailable isError={isError} onRetry={retryLoad} />;
  }
  return drive && replay ? (
    <ReplayPlayer drive={drive} replay={replay} />
  ) : (
    <ReplaySkeleton />
  );
}
