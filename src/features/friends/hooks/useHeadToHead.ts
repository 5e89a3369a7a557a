import type { Period } from '../../../../common/seasons';
import { hasErrorCode } from '../../account/api/ApiError';
import { useApiQuery } from '../../account/hooks/useApiQuery';
import { usePeriodQuery } from '../../game/hooks/usePeriodQuery';
import { computeScore } from '../utils/compareStatistics';

export function useHeadToHead(userId: string, period: Period) {
  const query = useApiQuery(
    'getHeadToHead',
    { params: { userId }, query: usePeriodQuery(period) },
    { staleTime: 0 },
  );
  const { data: friendList } = useApiQuery('listFriends', {});
  const { data, error } = query;

  return {
    query,
    /** The friend list supplies it while the statistics are loading. */
    friend:
      data?.friend ??
      friendList?.friends.find(driver => driver.userId === userId),
    score: data && computeScore(data.own.statistics, data.friend.statistics),
    hasFriendshipEnded: hasErrorCode(error, 'not_friends'),
  };
}
