import type {
  LeaderboardMetric,
  LeaderboardScope,
} from '../../../../common/api';
import type { Period } from '../../../../common/seasons';
import { getApiLanguage } from '../../../services/api/apiMessages';
import { usePeriodQuery } from '../../../shared/game/usePeriodQuery';
import { useApiPages } from '../../../shared/hooks/useApiQuery';

export function useLeaderboard(
  scope: LeaderboardScope,
  metric: LeaderboardMetric,
  period: Period,
) {
  return useApiPages('getLeaderboard', {
    query: {
      scope,
      metric,
      ...usePeriodQuery(period),
      language: getApiLanguage(),
    },
  });
}

export function useCityStandings() {
  return useApiPages('getCityStandings', {
    query: { language: getApiLanguage() },
  });
}
