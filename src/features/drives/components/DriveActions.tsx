import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { HeaderMenu } from '../../../shared/components/HeaderMenu';
import { ListRow } from '../../../shared/components/ListRow';
import { RenameSheet } from '../../../shared/components/RenameSheet';
import { colors } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import type { Drive } from '../../../shared/types/drive';
import { useDriveExport } from '../../transfer';
import { useDriveMutations } from '../hooks/driveQueries';
import { getDriveTitle } from '../utils/getDriveTitle';
import { DeleteDriveSheet } from './DeleteDriveSheet';

interface DriveActionsProps {
  drive: Drive;
  isMenuVisible: boolean;
  onCloseMenu(): void;
}

type SheetName = 'rename' | 'delete';

/** The overflow menu and the sheets that it opens. */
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
        defaultTitle={getDriveTitle({ ...drive, name: null })}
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
