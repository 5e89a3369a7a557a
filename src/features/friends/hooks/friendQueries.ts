import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FRIEND_REQUEST_PAGE_SIZE,
  type ListedDriver,
} from '../../../../common/api';
import type { Period } from '../../../../common/seasons';
import { hasErrorCode } from '../../../services/api/ApiError';
import { usePeriodQuery } from '../../../shared/game/usePeriodQuery';
import { useApiMutation } from '../../../shared/hooks/useApiMutation';
import {
  useApiPages,
  useApiQuery,
  useServerRefetch,
} from '../../../shared/hooks/useApiQuery';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useServices } from '../../../shared/hooks/useServices';
import { useServerAccess } from '../../../shared/hooks/useSession';
import { useToast } from '../../../shared/hooks/useToast';
import { compareStatistics, computeScore } from '../utils/compareStatistics';
import { countIncomingRequests } from '../utils/friendListItems';

export function useFriendList(options?: {
  enabled?: boolean;
  staleTime?: number;
}) {
  return useApiQuery('listFriends', {}, options);
}

/** The pages of incoming requests after the one in the friend list. None loads before `loadNextPage`. */
export function useFurtherFriendRequests() {
  const [isEnabled, setIsEnabled] = useState(false);
  const refetchAll = useServerRefetch();
  const { data, error, isFetching, hasNextPage, fetchNextPage } = useApiPages(
    'listFriendRequests',
    { query: { offset: FRIEND_REQUEST_PAGE_SIZE } },
    { enabled: isEnabled, isPersisted: false },
  );

  function loadNextPage() {
    if (!isEnabled) {
      setIsEnabled(true);
    } else if (hasNextPage) {
      fetchNextPage();
    } else {
      // The first page failed, or the requests have changed since the friend list counted them.
      refetchAll();
    }
  }

  return {
    // A disabled query is not refetched, so the pages of an earlier visit can be outdated.
    pages: isEnabled ? data?.pages : undefined,
    error: isEnabled ? error : null,
    isFetching,
    loadNextPage,
  };
}

export function useDriver(userId: string) {
  return useApiQuery(
    'getDriver',
    { params: { userId } },
    { isPersisted: false, staleTime: 0, gcTime: 0 },
  );
}

export function useDriverSearch(searchText: string) {
  return useApiQuery(
    'searchDrivers',
    { query: { query: searchText } },
    { isPersisted: false, placeholderData: keepPreviousData, staleTime: 0 },
  );
}

/** Returns the number of incoming requests, or 0 while the driver cannot answer them. */
export function useFriendRequestCount(): number {
  const access = useServerAccess();
  // Re-enabling the query refetches a stale list when the driver returns to the screen.
  const { data: friendList } = useFriendList({ enabled: useIsFocused() });
  return access === 'ready' && friendList
    ? countIncomingRequests(friendList)
    : 0;
}

export function useHeadToHead(userId: string, period: Period) {
  const query = useApiQuery(
    'getHeadToHead',
    { params: { userId }, query: usePeriodQuery(period) },
    { staleTime: 0 },
  );
  const { data: friendList } = useFriendList();
  const formatters = useFormatters();
  const { data, error } = query;

  return {
    query,
    /** The friend list supplies it while the statistics are loading. */
    friend:
      data?.friend ??
      friendList?.friends.find(driver => driver.userId === userId),
    score:
      data &&
      computeScore(
        compareStatistics(
          data.own.statistics,
          data.friend.statistics,
          formatters,
        ),
      ),
    hasFriendshipEnded: hasErrorCode(error, 'not_friends'),
  };
}

export type FriendRequestAction = 'send' | 'cancel' | 'accept' | 'decline';

/** Changes the friend request between the signed-in driver and another driver. */
export function useFriendRequestUpdate(
  { userId, displayName: name, isHidden }: ListedDriver,
  onSuccess?: () => void,
) {
  const { t } = useTranslation('friends');
  const { apiClient } = useServices();
  const showToast = useToast();
  const request = { params: { userId } };

  function reportSuccess(action: FriendRequestAction) {
    // `send` is the only action on a driver whose name is hidden.
    showToast(
      isHidden ? t('requestSent') : t(`actions.${action}.done`, { name }),
    );
    onSuccess?.();
  }

  /** Cancelling and declining also succeed, without effect, on a request that was just accepted. */
  async function reportRequestEnd(action: 'cancel' | 'decline') {
    const { relation } = await apiClient.sendRequest(
      'getFriendRelation',
      request,
    );
    if (relation === 'friend') {
      showToast(t('alreadyAccepted', { name }), 'info');
      onSuccess?.();
    } else {
      reportSuccess(action);
    }
  }

  const mutations = {
    send: useApiMutation('sendFriendRequest', {
      // Sending a request accepts one that the other driver has sent in the meantime.
      onSuccess: ({ relation }) =>
        reportSuccess(relation === 'friend' ? 'accept' : 'send'),
    }),
    cancel: useApiMutation('cancelFriendRequest', {
      onSuccess: () => reportRequestEnd('cancel'),
    }),
    accept: useApiMutation('acceptFriendRequest', {
      onSuccess: () => reportSuccess('accept'),
    }),
    decline: useApiMutation('declineFriendRequest', {
      onSuccess: () => reportRequestEnd('decline'),
    }),
  };

  return {
    isActionPending: (action: FriendRequestAction) =>
      mutations[action].isPending,
    updateRequest: (action: FriendRequestAction) =>
      mutations[action].mutateAsync(request),
  };
}

export function useFriendRemoval(onSuccess: () => void) {
  return useApiMutation('removeFriend', { onSuccess });
}
