import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { HeaderMenu } from '../../../shared/components/HeaderMenu';
import { ListRow } from '../../../shared/components/ListRow';
import { RenameSheet } from '../../../shared/components/RenameSheet';
import { colors } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import type { DriveEntry } from '../../../shared/types/history';
import { useDriveExport } from '../../transfer';
import { useDriveMutations } from '../hooks/driveQueries';
import { getEntryTitle } from '../utils/entryTitles';
import { DeleteDriveSheet } from './DeleteDriveSheet';
import type { MenuProps } from './EntryDetail';

interface DriveActionsProps extends MenuProps {
  drive: DriveEntry;
}

type SheetName = 'rename' | 'delete';

export function DriveActions({
  drive,
  isMenuVisible,
  onCloseMenu,
}: DriveActionsProps) {
  const { t } = useTranslation('driveDetail');
  const navigation = useAppNavigation();
  const { renameDrive } = useDriveMutations(drive.id);
  const exportAction = useDriveExport(drive.id);
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setVisibleSheet(null);

  function openSheet(name: SheetName) {
    onCloseMenu();
    setVisibleSheet(name);
  }

  function openDrivePicker() {
    onCloseMenu();
    navigation.navigate('CombineDrives', { entryId: drive.id });
  }

  async function exportDrive() {
    await exportAction.run();
    onCloseMenu();
  }

  return (
    <>
      {isMenuVisible && (
        <HeaderMenu onClose={onCloseMenu}>
          <ListRow
            icon="pencil-outline"
            title={t('actions.rename')}
            trailing={null}
            onPress={() => openSheet('rename')}
          />
          {drive.tripId === null && !drive.needsConfirmation && (
            <ListRow
              icon="link-variant"
              title={t('actions.combine')}
              trailing={null}
              onPress={openDrivePicker}
            />
          )}
          <ListRow
            icon="file-export-outline"
            title={t('actions.export')}
            trailing={
              exportAction.isPending && (
                <ActivityIndicator color={colors.accent} />
              )
            }
            onPress={exportDrive}
          />
          <ListRow
            isDestructive
            icon="trash-can-outline"
            title={t('actions.delete')}
            trailing={null}
            onPress={() => openSheet('delete')}
          />
        </HeaderMenu>
      )}
      <RenameSheet
        isVisible={visibleSheet === 'rename'}
        title={t('renameTitle')}
        name={drive.name}
        defaultTitle={getEntryTitle({ ...drive, name: null })}
        onSave={renameDrive}
        onClose={closeSheet}
      />
      {visibleSheet === 'delete' && (
        <DeleteDriveSheet
          drive={drive}
          onClose={closeSheet}
          onDeleted={navigation.goBack}
        />
      )}
    </>
  );
}
