import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  citySummarySchema,
  displayNameSchema,
  type Profile,
} from '../../../../common/api';
import { hasErrorCode } from '../../../services/api/ApiError';
import { getApiErrorMessage } from '../../../services/api/apiMessages';
import { useInlineApiAction } from '../../../shared/hooks/useApiAction';
import { useProfileUpdate } from './accountQueries';

const profileFormSchema = z.object({
  displayName: displayNameSchema,
  city: citySummarySchema.nullable(),
});

export function useProfileForm(initialProfile: Profile | null) {
  const updateProfile = useProfileUpdate();
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      displayName: initialProfile?.displayName ?? '',
      city: initialProfile?.city ?? null,
    },
  });

  async function saveProfile({
    displayName,
    city,
  }: z.output<typeof profileFormSchema>) {
    try {
      await updateProfile({ displayName, cityId: city?.id ?? null });
      setIsSaved(true);
    } catch (error) {
      if (!hasErrorCode(error, 'display_name_taken')) {
        throw error;
      }
      form.setError(
        'displayName',
        { message: getApiErrorMessage(error) },
        { shouldFocus: true },
      );
    }
  }

  return {
    control: form.control,
    saveAction: useInlineApiAction(() => form.handleSubmit(saveProfile)()),
    isSaved,
    hasUnsavedChanges: form.formState.isDirty && !isSaved,
  };
}
