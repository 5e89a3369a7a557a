import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  citySummarySchema,
  displayNameSchema,
  type Profile,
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

  function saveProfile({
    displayName,
    city,
  }: z.output<typeof profileFormSchema>) {
    return updateProfile({ displayName, cityId: city?.id ?? null }).then(
      () => setIsSaved(true),
      createFieldErrorHandler(form.setError, 'displayName', [
        'display_name_taken',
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
