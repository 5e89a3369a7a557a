import { useEffect } from 'react';
import { getPreviousSeasonId, getSeasonId } from '../../../../common/seasons';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useIsScreenVisible } from '../../../shared/hooks/useIsScreenVisible';
import { useServices } from '../../../shared/hooks/useServices';
import { useServerAccess } from '../../../shared/hooks/useSession';
import { useLastSeenRecap, useSeasonRecap } from '../hooks/trophyQueries';

function useHasUnseenRecap(): boolean {
  const { clock } = useServices();
  const access = useServerAccess();
  const { lastSeenSeasonId } = useLastSeenRecap();
  const recap = useSeasonRecap().data?.recap;

  if (access !== 'ready' || !recap || lastSeenSeasonId === undefined) {
    return false;
  }
  // The cache can still hold the recap of an earlier season.
  const isOutdated =
    recap.seasonId < getPreviousSeasonId(getSeasonId(clock.getTimeMs()));
  return !isOutdated && recap.seasonId !== lastSeenSeasonId;
}

/** Opens a recap that this account has not seen, as soon as the enclosing screen is visible. */
export function SeasonRecapPrompt() {
  const navigation = useAppNavigation();
  const isScreenVisible = useIsScreenVisible();
  const hasUnseenRecap = useHasUnseenRecap();

  useEffect(() => {
    if (isScreenVisible && hasUnseenRecap) {
      navigation.navigate('SeasonRecap');
    }
  }, [hasUnseenRecap, isScreenVisible, navigation]);

  return null;
}
