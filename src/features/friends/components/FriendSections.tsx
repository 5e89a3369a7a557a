import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Driver } from '../../../../common/api';
import { MessageState } from '../../../shared/components/MessageState';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { ServerList } from '../../../shared/game/ServerList';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useProfile } from '../../../shared/hooks/useSession';
import { useFriendList } from '../hooks/friendQueries';
import { buildFriendListItems } from '../utils/friendRelations';
import { FriendRow } from './FriendRow';

interface FriendSectionsProps {
  onDriverPress(driver: Driver): void;
}

/** Lists the incoming requests, the friends and the sent requests. */
export function FriendSections({ onDriverPress }: FriendSectionsProps) {
  const { t } = useTranslation('friends');
  const { formatNumber } = useFormatters();
  const profile = useProfile();
  const query = useFriendList({ staleTime: 0 });
  const items = useMemo(
    () => (query.data ? buildFriendListItems(query.data) : []),
    [query.data],
  );

  return (
    <ServerList
      query={query}
      items={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({ item }) =>
        item.type === 'heading' ? (
          <SectionHeading
            title={t(`sections.${item.relation}`)}
            detail={formatNumber(item.driverCount)}
          />
        ) : (
          <FriendRow
            driver={item.driver}
            relation={item.relation}
            onPress={onDriverPress}
          />
        )
      }
    >
      {items.length === 0 && (
        <MessageState
          icon="account-multiple-plus"
          title={t('empty.title')}
          message={t('empty.message', { name: profile?.displayName })}
        />
      )}
    </ServerList>
  );
}
