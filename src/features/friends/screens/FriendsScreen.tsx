import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DebouncedSearchField } from '../../../shared/components/DebouncedSearchField';
import { GameScreen } from '../../../shared/game/GameScreen';
import { DriverSearchResults } from '../components/DriverSearchResults';
import { FriendSections } from '../components/FriendSections';
import { useDriverDetails } from '../hooks/useDriverDetails';

export function FriendsScreen() {
  const { t } = useTranslation('friends');
  const [searchText, setSearchText] = useState('');
  const { openDriver, driverSheet } = useDriverDetails();

  return (
    <GameScreen
      title={t('title')}
      isScrollable={false}
      gate={{
        icon: 'account-multiple',
        title: t('gate.title'),
        message: t('gate.message'),
      }}
    >
      <DebouncedSearchField
        placeholder={t('search')}
        onSearch={setSearchText}
      />
      {searchText === '' ? (
        <FriendSections onDriverPress={openDriver} />
      ) : (
        <DriverSearchResults
          searchText={searchText}
          onDriverPress={openDriver}
        />
      )}
      {driverSheet}
    </GameScreen>
  );
}
