import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { MessageState } from '../../../shared/components/MessageState';
import { Screen } from '../../../shared/components/Screen';
import { useSignIn } from '../hooks/accountQueries';
import { EmailForm } from './EmailForm';

interface SignInEmailConfirmationProps {
  token: string;
  onRequestNewLink(): void;
}

/** Asks for the address of a link that another device requested. The server requires both. */
export function SignInEmailConfirmation({
  token,
  onRequestNewLink,
}: SignInEmailConfirmationProps) {
  const { t } = useTranslation('account');
  const { verifySignInLink } = useSignIn();

  return (
    <Screen
      title={t('signIn.title')}
      footer={
        <>
          <EmailForm
            initialEmail=""
            submitLabel={t('link.confirm')}
            onSubmit={email => verifySignInLink(email, token)}
          />
          <Button
            variant="text"
            label={t('link.sendNew')}
            onPress={onRequestNewLink}
          />
        </>
      }
    >
      <MessageState
        icon="email-check"
        title={t('link.confirmTitle')}
        message={t('link.confirmMessage')}
      />
    </Screen>
  );
}
