import { useEffect } from 'react';
import { useIsScreenVisible } from '../../../shared/hooks/useIsScreenVisible';
import { useServices } from '../../../shared/hooks/useServices';
import { usePolledSeason } from './seasonQueries';
import { useSeasonChanges } from './seenSeasonQueries';

/** The changes stay until the driver opens the season map, or leaves the app from this screen. */
export function useSeasonStrip() {
  const { appLifecycle } = useServices();
  const isVisible = useIsScreenVisible();
  const query = usePolledSeason(isVisible);
  const { changes, markSeasonSeen } = useSeasonChanges(query.data);

  useEffect(() => {
    if (isVisible) {
      return appLifecycle.onChange(isForeground => {
        if (!isForeground) {
          markSeasonSeen();
        }
      });
    }
  }, [appLifecycle, isVisible, markSeasonSeen]);

  return { query, changes };
}
