import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  driveNameSchema,
  MAX_DRIVE_NAME_LENGTH,
} from '../../../domain/drives/driveName';
import { BottomSheet } from '../../../shared/components/BottomSheet';
import { Button } from '../../../shared/components/Button';
import { FormTextField } from '../../../shared/components/FormTextField';
import type { Drive } from '../../../shared/types/drive';
import { logError } from '../../../shared/utils/logError';
import { useDriveMutations } from '../hooks/driveQueries';
import { getDriveTitle } from '../utils/getDriveTitle';

interface RenameDriveSheetProps {
  drive: Drive;
  isVisible: boolean;
  onClose(): void;
}

const formSchema = z.object({ name: driveNameSchema });
const STORAGE_ERROR_TYPE = 'storage';

/** Keep it mounted while hidden: an unsaved name is still there when the sheet opens again. */
export function RenameDriveSheet({
  drive,
  isVisible,
  onClose,
}: RenameDriveSheetProps) {
  const { t } = useTranslation(['driveDetail', 'common']);
  const { renameDrive } = useDriveMutations(drive.id);
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: drive.name ?? '' },
  });
  const defaultTitle = getDriveTitle({ ...drive, name: null });

  const saveName = handleSubmit(async ({ name }) => {
    try {
      await renameDrive(name);
    } catch (error) {
      logError(`Renaming drive ${drive.id}`, error);
      setError('name', { type: STORAGE_ERROR_TYPE });
      return;
    }
    reset({ name: name ?? '' });
    onClose();
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('rename.title')}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label={t('rename.label')}
        placeholder={defaultTitle}
        hint={t('rename.hint', { defaultTitle })}
        enterKeyHint="done"
        onSubmitEditing={() => saveName()}
        getErrorMessage={error =>
          error.type === STORAGE_ERROR_TYPE
            ? t('rename.storageError')
            : t('rename.tooLong', { maxLength: MAX_DRIVE_NAME_LENGTH })
        }
      />
      <Button
        label={t('common:save')}
        isLoading={formState.isSubmitting}
        onPress={saveName}
      />
    </BottomSheet>
  );
}
