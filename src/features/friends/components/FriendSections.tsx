import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Driver } from '../../../../common/api';
import { getApiErrorMessage } from '../../../services/api/apiMessages';
import { Button } from '../../../shared/components/Button';
import { ErrorNotice } from '../../../shared/components/ErrorNotice';
import { MessageState } from '../../../shared/components/MessageState';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { mergePageRows } from '../../../shared/game/mergePageRows';
import { ServerList } from '../../../shared/game/ServerList';
import { useInviteAction } from '../../../shared/game/useInviteAction';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useProfile } from '../../../shared/hooks/useSession';
import { getUserId } from '../../../shared/utils/drivers';
import {
  useFriendList,
  useFurtherFriendRequests,
} from '../hooks/friendQueries';
import { buildFriendListItems } from '../utils/friendListItems';
import { FriendRow } from './FriendRow';
import { InviteRow } from './InviteRow';

interface FriendSectionsProps {
  onDriverPress(driver: Driver): void;
}

/** Lists the incoming requests, the friends and the sent requests. */
export function FriendSections({ onDriverPress }: FriendSectionsProps) {
  const { t } = useTranslation(['friends', 'leaderboards']);
  const { formatNumber } = useFormatters();
  const profile = useProfile();
  const inviteAction = useInviteAction();
  const query = useFriendList({ staleTime: 0 });
  const { pages, error, isFetching, loadNextPage } = useFurtherFriendRequests();
  const items = useMemo(() => {
    if (!query.data) {
      return [];
    }
    const firstPage = { rows: query.data.incomingRequests };
    const requesters = mergePageRows([firstPage, ...(pages ?? [])], getUserId);
    return buildFriendListItems(query.data, requesters);
  }, [pages, query.data]);

  function renderItem({ item }: { item: (typeof items)[number] }) {
    switch (item.type) {
      case 'heading':
        return (
          <SectionHeading
            title={t(`sections.${item.relation}`)}
            detail={
              item.relation === 'friend'
                ? t('leaderboards:periods.season.long')
                : formatNumber(item.driverCount)
            }
          />
        );
      case 'driver':
        return (
          <FriendRow
            driver={item.driver}
            relation={item.relation}
            onPress={onDriverPress}
          />
        );
      case 'moreRequests':
        return (
          <>
            <ErrorNotice message={error && getApiErrorMessage(error)} />
            <Button
              variant="text"
              label={t('leaderboards:showMore')}
              isLoading={isFetching}
              onPress={loadNextPage}
            />
          </>
        );
    }
  }

  return (
    <ServerList
      query={query}
      items={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
    >
      {items.length > 0 ? (
        <InviteRow />
      ) : (
        <MessageState
          icon="account-multiple-plus"
          title={t('empty.title')}
          message={t('empty.message', { name: profile?.displayName })}
          action={inviteAction}
        />
      )}
    </ServerList>
  );
}
