import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  citySummarySchema,
  displayNameSchema,
  type Profile,
  type ProfileInput,
} from '../../../../common/api';
import {
  createFieldErrorHandler,
  useInlineApiAction,
} from '../../../shared/hooks/useApiAction';
import { useProfileUpdate } from './accountQueries';

const profileFormSchema = z.object({
  displayName: displayNameSchema,
  city: citySummarySchema.nullable(),
});

type ProfileFormValues = z.output<typeof profileFormSchema>;

/** Omits the fields that the user left unchanged, because another phone may have newer values. */
function getProfileChanges(
  { displayName, city }: ProfileFormValues,
  initialProfile: Profile | null,
): Partial<ProfileInput> {
  return {
    ...(displayName !== initialProfile?.displayName && { displayName }),
    ...(city?.id !== initialProfile?.city?.id && { cityId: city?.id ?? null }),
  };
}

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

  function saveProfile(values: ProfileFormValues) {
    return updateProfile(getProfileChanges(values, initialProfile)).then(
      () => setIsSaved(true),
      createFieldErrorHandler(form.setError, 'displayName', [
        'display_name_taken',
        'name_not_allowed',
      ]),
    );
  }

  return {
    control: form.control,
    saveAction: useInlineApiAction(() => form.handleSubmit(saveProfile)()),
    isSaved,
    hasUnsavedChanges: form.formState.isDirty && !isSaved,
  };
}
