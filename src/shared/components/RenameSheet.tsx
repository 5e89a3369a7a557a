import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  customNameSchema,
  MAX_CUSTOM_NAME_LENGTH,
} from '../../domain/customName';
import { logError } from '../utils/logError';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Button } from './Button';
import { FormTextField } from './FormTextField';

interface RenameSheetProps extends Omit<BottomSheetProps, 'children'> {
  name: string | null;
  /** The title while `name` is null. */
  defaultTitle: string;
  onSave(name: string | null): Promise<void>;
}

const formSchema = z.object({ name: customNameSchema });
const STORAGE_ERROR_TYPE = 'storage';

/** Keep it mounted while hidden: an unsaved name is still there when the sheet opens again. */
export function RenameSheet({
  name,
  defaultTitle,
  onSave,
  ...sheetProps
}: RenameSheetProps) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(formSchema),
    values: { name: name ?? '' },
  });

  const saveName = handleSubmit(async values => {
    try {
      await onSave(values.name);
    } catch (error) {
      logError('Saving a name', error);
      setError('name', { type: STORAGE_ERROR_TYPE });
      return;
    }
    reset({ name: values.name ?? '' });
    sheetProps.onClose();
  });

  return (
    <BottomSheet {...sheetProps}>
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
            : t('rename.tooLong', { maxLength: MAX_CUSTOM_NAME_LENGTH })
        }
      />
      <Button
        label={t('save')}
        isLoading={formState.isSubmitting}
        onPress={saveName}
      />
    </BottomSheet>
  );
}
