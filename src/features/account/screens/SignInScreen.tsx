import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { MessageState } from '../../../shared/components/MessageState';
import { Screen } from '../../../shared/components/Screen';
import { useServices } from '../../../shared/hooks/useServices';
import { useToast } from '../../../shared/hooks/useToast';
import type { ScreenProps } from '../../../shared/types/navigation';
import { DeviceOnlyState } from '../components/DeviceOnlyState';
import { EmailForm } from '../components/EmailForm';
import { SignInInbox } from '../components/SignInInbox';
import { SignInMethods } from '../components/SignInMethods';
import { SignInVerification } from '../components/SignInVerification';
import {
  useProfile,
  useServerAccess,
  useSignInEmail,
} from '../hooks/useSession';
import { verifySignInLink } from '../services/signIn';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('account');
  const services = useServices();
  const showToast = useToast();
  const access = useServerAccess();
  const profile = useProfile();
  const email = useSignInEmail();
  const [step, setStep] = useState<'methods' | 'inbox'>('methods');
  const token = route.params?.token;
  const isSignedIn = access === 'ready' || access === 'profileMissing';

  const completeSignIn = useEffectEvent(() => {
    if (profile) {
      showToast(t('signIn.done', { name: profile.displayName }));
      navigation.goBack();
    } else {
      navigation.replace('ProfileForm');
    }
  });

  useEffect(() => {
    if (isSignedIn) {
      completeSignIn();
    }
  }, [isSignedIn]);

  function showStep(nextStep: typeof step) {
    navigation.setParams({ token: undefined });
    setStep(nextStep);
  }

  if (isSignedIn || access === 'deviceOnly') {
    return (
      <Screen title={t('signIn.title')}>
        {isSignedIn ? (
          <MessageState
            icon="check-bold"
            color="success"
            title={t('signIn.success')}
          />
        ) : (
          <DeviceOnlyState message={t('signIn.deviceOnly')} />
        )}
      </Screen>
    );
  }
  if (token && email) {
    return (
      <SignInVerification
        email={email}
        token={token}
        onLinkSent={() => showStep('inbox')}
        onChangeEmail={() => showStep('methods')}
      />
    );
  }
  // The link was requested on another device, and the server accepts it only with its address.
  if (token) {
    return (
      <Screen
        title={t('signIn.title')}
        footer={
          <>
            <EmailForm
              initialEmail=""
              submitLabel={t('link.confirm')}
              onSubmit={typedEmail =>
                verifySignInLink(services, typedEmail, token)
              }
            />
            <Button
              variant="text"
              label={t('link.sendNew')}
              onPress={() => showStep('methods')}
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
  return step === 'inbox' && email ? (
    <SignInInbox email={email} onChangeEmail={() => showStep('methods')} />
  ) : (
    <SignInMethods onLinkSent={() => setStep('inbox')} />
  );
}
