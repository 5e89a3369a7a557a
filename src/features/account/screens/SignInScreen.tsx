import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageState } from '../../../shared/components/MessageState';
import { Screen } from '../../../shared/components/Screen';
import {
  useProfile,
  useServerAccess,
  useSignInEmail,
} from '../../../shared/hooks/useSession';
import { useToast } from '../../../shared/hooks/useToast';
import type { ScreenProps } from '../../../shared/types/navigation';
import { DeviceOnlyState } from '../components/DeviceOnlyState';
import { SignInEmailConfirmation } from '../components/SignInEmailConfirmation';
import { SignInInbox } from '../components/SignInInbox';
import { SignInMethods } from '../components/SignInMethods';
import { SignInVerification } from '../components/SignInVerification';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('account');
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
      // It replaces this screen, unless the form is already open below it.
      navigation.popTo('ProfileForm');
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
  if (token) {
    return (
      <SignInEmailConfirmation
        token={token}
        onRequestNewLink={() => showStep('methods')}
      />
    );
  }
  return step === 'inbox' && email ? (
    <SignInInbox email={email} onChangeEmail={() => showStep('methods')} />
  ) : (
    <SignInMethods onLinkSent={() => setStep('inbox')} />
  );
}
