import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DebouncedSearchField } from '../../../shared/components/DebouncedSearchField';
import { IconButton } from '../../../shared/components/IconButton';
import { GameScreen } from '../../../shared/game/GameScreen';
import type { ScreenProps } from '../../../shared/types/navigation';
import { ClubDirectory } from '../components/ClubDirectory';

export function ClubsScreen({ navigation }: ScreenProps<'Clubs'>) {
  const { t } = useTranslation('clubs');
  const [searchText, setSearchText] = useState('');

  return (
    <GameScreen
      title={t('title')}
      isScrollable={false}
      gate={{
        icon: 'shield-star',
        title: t('gate.title'),
        message: t('gate.message'),
      }}
      action={
        <IconButton
          icon="plus"
          accessibilityLabel={t('newClub')}
          onPress={() => navigation.navigate('CreateClub')}
        />
      }
    >
      <DebouncedSearchField
        placeholder={t('search')}
        onSearch={setSearchText}
      />
      <ClubDirectory searchText={searchText} />
    </GameScreen>
  );
}
