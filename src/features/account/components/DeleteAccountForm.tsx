import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../../shared/components/Button';
import { ErrorNotice } from '../../../shared/components/ErrorNotice';
import { FormTextField } from '../../../shared/components/FormTextField';
import { spacing } from '../../../shared/constants/theme';
import { useInlineApiAction } from '../../../shared/hooks/useApiAction';
import { useToast } from '../../../shared/hooks/useToast';
import { useAccountDeletion } from '../hooks/accountQueries';

const CONFIRMATION_WORD = 'DELETE';

const deletionFormSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .toUpperCase()
    .pipe(z.literal(CONFIRMATION_WORD)),
});

export function DeleteAccountForm() {
  const { t } = useTranslation('account');
  const deleteAccount = useAccountDeletion();
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(deletionFormSchema),
    defaultValues: { confirmation: '' },
  });
  const label = t('deletion.confirmation', { word: CONFIRMATION_WORD });

  const deleteAction = useInlineApiAction(async () => {
    await deleteAccount();
    showToast(t('deletion.done'));
  });

  return (
    <View style={styles.form}>
      <FormTextField
        control={form.control}
        name="confirmation"
        label={label}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        getErrorMessage={() => label}
      />
      <ErrorNotice message={deleteAction.errorMessage} />
      <Button
        variant="destructive"
        label={t('deletion.submit')}
        isDisabled={!form.formState.isValid}
        isLoading={deleteAction.isPending}
        onPress={form.handleSubmit(deleteAction.run)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingTop: spacing.sm },
});
