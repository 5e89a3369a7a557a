import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CLUB_NAME_LENGTH } from '../../../../common/api';
import { getFieldErrorMessage } from '../../../services/api/apiMessages';
import { FormTextField } from '../../../shared/components/FormTextField';
import type { TextFieldProps } from '../../../shared/components/TextField';

interface ClubNameFieldProps<Input extends FieldValues, Output> extends Pick<
  TextFieldProps,
  'autoFocus' | 'onSubmitEditing'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

export function ClubNameField<Input extends FieldValues, Output>(
  fieldProps: ClubNameFieldProps<Input, Output>,
) {
  const { t } = useTranslation('clubs');
  return (
    <FormTextField
      {...fieldProps}
      label={t('form.name')}
      hint={t('form.nameHint', CLUB_NAME_LENGTH)}
      icon="shield-outline"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      getErrorMessage={getFieldErrorMessage}
    />
  );
}
