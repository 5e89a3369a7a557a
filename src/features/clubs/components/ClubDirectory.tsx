import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { MessageState } from '../../../shared/components/MessageState';
import { Notice } from '../../../shared/components/Notice';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { spacing } from '../../../shared/constants/theme';
import { ServerList } from '../../../shared/game/ServerList';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useProfile } from '../../../shared/hooks/useSession';
import { useClubSearch } from '../hooks/clubQueries';
import {
  buildClubListItems,
  type ClubListItem,
} from '../utils/buildClubListItems';
import { ClubRow } from './ClubRow';
import { OwnClubCard } from './OwnClubCard';

interface ClubDirectoryProps {
  searchText: string;
}

export function ClubDirectory({ searchText }: ClubDirectoryProps) {
  const { t } = useTranslation('clubs');
  const navigation = useAppNavigation();
  const homeCity = useProfile()?.city;
  const query = useClubSearch(searchText);
  const { clubs = [], ownClub = null } = query.data ?? {};
  const isSearching = searchText !== '';
  const isOwnClubListed =
    !isSearching || clubs.some(club => club.id === ownClub?.id);
  const items = buildClubListItems(
    clubs,
    isOwnClubListed ? ownClub : null,
    homeCity?.id ?? null,
  );
  const createAction = {
    label: t('create.action'),
    onPress: () => navigation.navigate('CreateClub'),
  };

  const openClub = useCallback(
    (clubId: string) => {
      Keyboard.dismiss();
      navigation.navigate('Club', { clubId });
    },
    [navigation],
  );

  function renderItem({ item }: { item: ClubListItem }) {
    switch (item.type) {
      case 'heading':
        return (
          <SectionHeading
            title={t(`sections.${item.section}`, { city: homeCity?.name })}
          />
        );
      case 'ownClub':
        return <OwnClubCard club={item.club} onPress={openClub} />;
      case 'club':
        return <ClubRow club={item.club} onPress={openClub} />;
    }
  }

  function renderMessage() {
    if (isSearching) {
      return (
        items.length === 0 && (
          <MessageState
            isCompact
            icon="shield-search"
            title={t('noResults.title')}
            message={t('noResults.message')}
          />
        )
      );
    }
    if (items.length === 0) {
      return (
        <MessageState
          icon="shield-star"
          title={t('empty.title')}
          message={t('empty.message')}
          action={createAction}
        />
      );
    }
    return (
      !ownClub && (
        <Notice
          icon="shield-star"
          color="clubCellColor"
          title={t('gate.title')}
          message={t('gate.message')}
          action={createAction}
          style={styles.invitation}
        />
      )
    );
  }

  return (
    <ServerList
      query={query}
      items={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
    >
      {renderMessage()}
    </ServerList>
  );
}

const styles = StyleSheet.create({ invitation: { marginTop: spacing.md } });
