import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { emailSchema } from '../../../../common/api';
import { getFieldErrorMessage } from '../../../services/api/apiMessages';
import { Button } from '../../../shared/components/Button';
import { ErrorNotice } from '../../../shared/components/ErrorNotice';
import { FormTextField } from '../../../shared/components/FormTextField';
import { spacing } from '../../../shared/constants/theme';
import {
  createFieldErrorHandler,
  useInlineApiAction,
} from '../../../shared/hooks/useApiAction';

interface EmailFormProps {
  initialEmail: string;
  submitLabel: string;
  /** Receives the normalized address. The form shows a rejection. */
  onSubmit(email: string): Promise<unknown>;
}

const emailFormSchema = z.object({ email: emailSchema });

export function EmailForm({
  initialEmail,
  submitLabel,
  onSubmit,
}: EmailFormProps) {
  const { t } = useTranslation('account');
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const submitAction = useInlineApiAction(() =>
    form.handleSubmit(({ email }) =>
      onSubmit(email).catch(
        createFieldErrorHandler(form.setError, 'email', ['email_refused']),
      ),
    )(),
  );

  return (
    <View style={styles.form}>
      <FormTextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        icon="email-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitAction.run}
        getErrorMessage={getFieldErrorMessage}
      />
      <ErrorNotice message={submitAction.errorMessage} />
      <Button
        label={submitLabel}
        isLoading={submitAction.isPending}
        onPress={submitAction.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md } });
