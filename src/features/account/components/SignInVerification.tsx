import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { isPermanentRejection } from '../../../services/api/ApiError';
import { getApiErrorMessage } from '../../../services/api/apiMessages';
import { Button } from '../../../shared/components/Button';
import { MessageState } from '../../../shared/components/MessageState';
import { Screen } from '../../../shared/components/Screen';
import { useApiAction } from '../../../shared/hooks/useApiAction';
import { useLinkVerification, useSignIn } from '../hooks/accountQueries';

interface SignInVerificationProps {
  email: string;
  token: string;
  onLinkSent(): void;
  onChangeEmail(): void;
}

/** Exchanges an opened link for a session, or explains why that failed. */
export function SignInVerification({
  email,
  token,
  onLinkSent,
  onChangeEmail,
}: SignInVerificationProps) {
  const { t } = useTranslation(['account', 'common']);
  const { requestSignInLink } = useSignIn();
  const resendAction = useApiAction(() =>
    requestSignInLink(email).then(onLinkSent),
  );
  const { mutate: verifyToken, error } = useLinkVerification(email);

  // A token is single-use, and React may run an effect more than once.
  const submittedTokenRef = useRef<string | null>(null);
  useEffect(() => {
    if (submittedTokenRef.current !== token) {
      submittedTokenRef.current = token;
      verifyToken(token);
    }
  }, [token, verifyToken]);

  function renderState() {
    if (!error) {
      return (
        <MessageState
          icon="key-variant"
          title={t('link.verifying')}
          message={email}
        />
      );
    }
    return isPermanentRejection(error) ? (
      <MessageState
        icon="link-variant-off"
        color="warning"
        title={t('link.invalidTitle')}
        message={t('link.invalidMessage', { email })}
        action={{
          label: t('link.sendNew'),
          isLoading: resendAction.isPending,
          onPress: resendAction.run,
        }}
      />
    ) : (
      <MessageState
        icon="cloud-alert"
        color="error"
        title={t('link.errorTitle')}
        message={getApiErrorMessage(error)}
        action={{ label: t('common:retry'), onPress: () => verifyToken(token) }}
      />
    );
  }

  return (
    <Screen
      title={t('signIn.title')}
      footer={
        error && (
          <Button
            variant="text"
            label={t('inbox.changeEmail')}
            onPress={onChangeEmail}
          />
        )
      }
    >
      {renderState()}
    </Screen>
  );
}
