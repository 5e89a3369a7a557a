import isEqual from 'lodash/isEqual';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { SeasonSummary } from '../../../../common/api';
import {
  computeSeasonChanges,
  createSeasonSnapshot,
} from '../../../domain/season/seasonChanges';
import { useServices } from '../../../shared/hooks/useServices';
import { useAccount } from '../../../shared/hooks/useSession';
import { logRejection } from '../../../shared/utils/logError';

/** Compares `season` with what the driver last saw. `markSeasonSeen` changes whenever `season` does. */
export function useSeasonChanges(season: SeasonSummary | undefined) {
  const { session, sessionStore } = useServices();
  const accountId = useAccount()?.id;
  const snapshot = useMemo(
    () => (season ? createSeasonSnapshot(season) : null),
    [season],
  );
  const seenSeason = useStore(
    sessionStore,
    state => state.seenSeason ?? snapshot,
  );
  const changes = useMemo(
    () => seenSeason && snapshot && computeSeasonChanges(seenSeason, snapshot),
    [seenSeason, snapshot],
  );

  const markSeasonSeen = useCallback(() => {
    if (
      accountId &&
      snapshot &&
      !isEqual(snapshot, sessionStore.getState().seenSeason)
    ) {
      logRejection(
        'Storing the seen season',
        session.storeSeenSeason(accountId, snapshot),
      );
    }
  }, [accountId, session, sessionStore, snapshot]);

  // The account's first figures on this phone are the baseline for later changes.
  useEffect(() => {
    if (!sessionStore.getState().seenSeason) {
      markSeasonSeen();
    }
  }, [markSeasonSeen, sessionStore]);

  return { changes, markSeasonSeen };
}
