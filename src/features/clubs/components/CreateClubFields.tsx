import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { collapseWhitespace } from '../../../../common/text';
import { getFieldErrorMessage } from '../../../services/api/apiMessages';
import { CityField } from '../../account';
import type { useCreateClubForm } from '../hooks/useCreateClubForm';
import { ClubIdentityCard } from './ClubIdentityCard';
import { ClubNameField } from './ClubNameField';

interface CreateClubFieldsProps {
  control: ReturnType<typeof useCreateClubForm>['control'];
}

/** The fields of a new club, below a preview that follows them. */
export function CreateClubFields({ control }: CreateClubFieldsProps) {
  const { t } = useTranslation('clubs');
  const name = useWatch({ control, name: 'name' });
  const { field: cityField, fieldState: cityState } = useController({
    control,
    name: 'city',
  });

  return (
    <>
      <ClubIdentityCard
        isOwn
        name={collapseWhitespace(name)}
        caption={cityField.value?.name}
      />
      <ClubNameField control={control} name="name" />
      <CityField
        label={t('form.city')}
        hint={t('form.cityHint')}
        value={cityField.value}
        onChange={cityField.onChange}
        errorMessage={cityState.error && getFieldErrorMessage(cityState.error)}
      />
    </>
  );
}
