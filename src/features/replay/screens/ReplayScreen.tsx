import type { ScreenProps } from '../../../shared/types/navigation';
import { DriveUnavailable, useEntryContent } from '../../drives';
import { ReplayPlayer } from '../components/ReplayPlayer';
import { ReplaySkeleton } from '../components/ReplaySkeleton';
import { buildReplay } from '../utils/buildReplay';

export function ReplayScreen({ route }: ScreenProps<'Replay'>) {
  const {
    entry,
    content: replay,
    isError,
    retryLoad,
  } = useEntryContent(route.params.entryId, 'replay', buildReplay);

  if (isError || entry === null || replay === null) {
    return <DriveUnavailable isError={isError} onRetry={retryLoad} />;
  }
  return entry && replay ? (
    <ReplayPlayer entry={entry} replay={replay} />
  ) : (
    <ReplaySkeleton />
  );
}
