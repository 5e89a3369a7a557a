import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { citySummarySchema, clubInputSchema } from '../../../../common/api';
import {
  createFieldErrorHandler,
  useInlineApiAction,
} from '../../../shared/hooks/useApiAction';
import { useProfile } from '../../../shared/hooks/useSession';
import { useClubMutation } from './clubQueries';

const formSchema = z.object({
  name: clubInputSchema.shape.name,
  /** The field holds a city, and the parsed value is its ID. */
  city: citySummarySchema
    .nullable()
    .transform(city => city?.id)
    .pipe(clubInputSchema.shape.cityId),
});

export function useCreateClubForm() {
  const homeCity = useProfile()?.city ?? null;
  const [createdClubId, setCreatedClubId] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', city: homeCity },
  });
  const mutation = useClubMutation('createClub', {
    onSuccess: club => setCreatedClubId(club.id),
  });

  const submitForm = form.handleSubmit(({ name, city: cityId }) =>
    mutation
      .mutateAsync({ body: { name, cityId } })
      .catch(
        createFieldErrorHandler(form.setError, 'name', [
          'club_name_taken',
          'name_not_allowed',
        ]),
      ),
  );

  return {
    control: form.control,
    createAction: useInlineApiAction(() => submitForm()),
    createdClubId,
    hasUnsavedChanges: form.formState.isDirty && createdClubId === null,
  };
}
