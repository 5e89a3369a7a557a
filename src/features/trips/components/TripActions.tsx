import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderMenu } from '../../../shared/components/HeaderMenu';
import { ListRow } from '../../../shared/components/ListRow';
import { RenameSheet } from '../../../shared/components/RenameSheet';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import type { TripEntry } from '../../../shared/types/history';
import { getEntryTitle, type MenuProps } from '../../drives';
import { useTripMutations } from '../hooks/tripQueries';
import { SeparateTripSheet } from './SeparateTripSheet';

interface TripActionsProps extends MenuProps {
  trip: TripEntry;
}

export function TripActions({
  trip,
  isMenuVisible,
  onCloseMenu,
}: TripActionsProps) {
  const { t } = useTranslation('trips');
  const navigation = useAppNavigation();
  const { renameTrip } = useTripMutations();
  const [isRenaming, setIsRenaming] = useState(false);
  const [isSeparating, setIsSeparating] = useState(false);
  const actions = [
    ['rename', 'pencil-outline', () => setIsRenaming(true)],
    [
      'edit',
      'link-variant-plus',
      () => navigation.navigate('CombineDrives', { entryId: trip.id }),
    ],
    ['separate', 'link-variant-off', () => setIsSeparating(true)],
  ] as const;

  return (
    <>
      {isMenuVisible && (
        <HeaderMenu onClose={onCloseMenu}>
          {actions.map(([name, icon, runAction]) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`actions.${name}`)}
              trailing={null}
              onPress={() => {
                onCloseMenu();
                runAction();
              }}
            />
          ))}
        </HeaderMenu>
      )}
      <RenameSheet
        isVisible={isRenaming}
        title={t('renameTitle')}
        name={trip.name}
        defaultTitle={getEntryTitle({ ...trip, name: null })}
        onSave={name => renameTrip(trip.id, name)}
        onClose={() => setIsRenaming(false)}
      />
      {isSeparating && (
        <SeparateTripSheet trip={trip} onClose={() => setIsSeparating(false)} />
      )}
    </>
  );
}
