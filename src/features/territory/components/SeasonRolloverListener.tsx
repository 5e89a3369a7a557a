import { useEffect, useEffectEvent, useRef } from 'react';
import { getSeasonId } from '../../../../common/seasons';
import { ROLLOVER_CHECK_INTERVAL_MS } from '../../../shared/game/useSeasonCountdown';
import { useCurrentTimeMs } from '../../../shared/hooks/useCurrentTimeMs';
import { useSeason, useSeasonReset } from '../hooks/seasonQueries';

/** An undefined `seasonId` is not a change. */
function useResetOnChange(seasonId: string | undefined): void {
  const resetSeason = useEffectEvent(useSeasonReset());
  const previousId = useRef(seasonId);

  useEffect(() => {
    if (seasonId && previousId.current && seasonId !== previousId.current) {
      resetSeason();
    }
    previousId.current = seasonId ?? previousId.current;
  }, [seasonId]);
}

/**
 * Resets the server data of every screen when the phone's clock or the server starts a season.
 * While the phone's clock is ahead, it polls the server for its season.
 */
export function SeasonRolloverListener() {
  const clockSeasonId = getSeasonId(
    useCurrentTimeMs(ROLLOVER_CHECK_INTERVAL_MS),
  );
  const { data: season } = useSeason({
    refetchInterval: ({ state: { data } }) =>
      data && data.seasonId < clockSeasonId
        ? ROLLOVER_CHECK_INTERVAL_MS
        : false,
  });
  useResetOnChange(clockSeasonId);
  useResetOnChange(season?.seasonId);
  return null;
}
