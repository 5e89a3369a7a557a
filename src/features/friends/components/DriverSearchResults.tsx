import { useTranslation } from 'react-i18next';
import type { Driver } from '../../../../common/api';
import { MessageState } from '../../../shared/components/MessageState';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { ServerList } from '../../../shared/game/ServerList';
import { useInviteAction } from '../../../shared/game/useInviteAction';
import { useDriverSearch } from '../hooks/friendQueries';
import { FriendRow } from './FriendRow';

interface DriverSearchResultsProps {
  searchText: string;
  onDriverPress(driver: Driver): void;
}

export function DriverSearchResults({
  searchText,
  onDriverPress,
}: DriverSearchResultsProps) {
  const { t } = useTranslation('friends');
  const inviteAction = useInviteAction();
  const query = useDriverSearch(searchText);
  const drivers = query.data?.drivers ?? [];

  return (
    <ServerList
      query={query}
      items={drivers}
      keyExtractor={driver => driver.userId}
      renderItem={({ item }) => (
        <FriendRow
          driver={item}
          relation={item.relation}
          onPress={onDriverPress}
        />
      )}
    >
      {drivers.length === 0 ? (
        <MessageState
          isCompact
          icon="account-search"
          title={t('noResults.title')}
          message={t('noResults.message')}
          action={{ ...inviteAction, variant: 'secondary' }}
        />
      ) : (
        <SectionHeading title={t('sections.results')} />
      )}
    </ServerList>
  );
}
