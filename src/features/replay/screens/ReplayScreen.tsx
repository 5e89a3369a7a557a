import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageState } from '../../../shared/components/MessageState';
import { ReadErrorState } from '../../../shared/components/ReadErrorState';
import { Screen } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useDrive, useDriveRoute } from '../../drives/hooks/useDriveQueries';
import { ReplayPlayer } from '../components/ReplayPlayer';
import { ReplaySkeleton } from '../components/ReplaySkeleton';
import { buildReplay } from '../utils/buildReplay';

export function ReplayScreen({ route: { params } }: ScreenProps<'Replay'>) {
  const { t } = useTranslation('replay');
  const driveQuery = useDrive(params.driveId);
  const routeQuery = useDriveRoute(params.driveId);
  const replay = useMemo(
    () => routeQuery.data && buildReplay(routeQuery.data),
    [routeQuery.data],
  );

  if (driveQuery.data && replay) {
    return <ReplayPlayer drive={driveQuery.data} replay={replay} />;
  }

  function renderStatus() {
    const queries = [driveQuery, routeQuery];
    if (queries.some(query => query.isError)) {
      return (
        <ReadErrorState
          onRetry={() => queries.forEach(query => query.refetch())}
        />
      );
    }
    if (queries.some(query => query.isPending)) {
      return <ReplaySkeleton />;
    }
    return (
      <MessageState
        icon="movie-open-off-outline"
        title={t('unavailable.title')}
        message={t('unavailable.message')}
      />
    );
  }

  return <Screen title={t('title')}>{renderStatus()}</Screen>;
}
