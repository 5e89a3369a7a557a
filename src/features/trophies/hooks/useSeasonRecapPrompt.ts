import { useEffect, useRef } from 'react';
import { getPreviousSeasonId, getSeasonId } from '../../../../common/seasons';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useIsScreenVisible } from '../../../shared/hooks/useIsScreenVisible';
import { useServices } from '../../../shared/hooks/useServices';
import { logRejection } from '../../../shared/utils/logError';
import { useApiQuery } from '../../account/hooks/useApiQuery';
import { useAccount, useServerAccess } from '../../account/hooks/useSession';
import { isRecapSeen } from '../services/seenRecaps';

/** Returns the ID of the season that has just ended, if the driver has a recap of it. */
function useRecapSeasonId(): string | null {
  const { clock } = useServices();
  const access = useServerAccess();
  const seasonId = useApiQuery('getSeasonRecap', {}).data?.recap?.seasonId;
  const previousSeasonId = getPreviousSeasonId(getSeasonId(clock.getTimeMs()));
  // The cache can still hold the recap of an earlier season.
  return access === 'ready' && seasonId && seasonId >= previousSeasonId
    ? seasonId
    : null;
}

/** Opens a recap that this account has not seen, while the calling screen is visible. */
export function useSeasonRecapPrompt(): void {
  const { keyValueStore } = useServices();
  const navigation = useAppNavigation();
  const isScreenVisible = useIsScreenVisible();
  const accountId = useAccount()?.id;
  const seasonId = useRecapSeasonId();
  // Keeps the recap from reopening on each return if storing it as seen fails.
  const openedRecapKeyRef = useRef<string>(null);

  useEffect(() => {
    const recapKey = `${accountId}/${seasonId}`;
    if (
      !isScreenVisible ||
      !accountId ||
      !seasonId ||
      openedRecapKeyRef.current === recapKey
    ) {
      return;
    }
    let isCurrent = true;
    logRejection(
      'Opening the season recap',
      isRecapSeen(keyValueStore, accountId, seasonId).then(isSeen => {
        if (isCurrent && !isSeen) {
          openedRecapKeyRef.current = recapKey;
          navigation.navigate('SeasonRecap');
        }
      }),
    );
    return () => {
      isCurrent = false;
    };
  }, [accountId, isScreenVisible, keyValueStore, navigation, seasonId]);
}
