import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Driver } from '../../../../common/api';
import { MessageState } from '../../../shared/components/MessageState';
import { useApiQuery } from '../../account/hooks/useApiQuery';
import { SectionHeading } from '../../game/components/SectionHeading';
import { ServerList } from '../../game/components/ServerList';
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
  const query = useApiQuery(
    'searchDrivers',
    { query: { query: searchText } },
    { isPersisted: false, placeholderData: keepPreviousData, staleTime: 0 },
  );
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
        />
      ) : (
        <SectionHeading title={t('sections.results')} />
      )}
    </ServerList>
  );
}
