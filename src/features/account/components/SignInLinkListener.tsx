import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { parseSignInToken } from '../../../services/session/signIn';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useServices } from '../../../shared/hooks/useServices';
import { useToast } from '../../../shared/hooks/useToast';
import { logRejection } from '../../../shared/utils/logError';
import { hasValidSession } from '../../../store/sessionStore';

/** Opens the sign-in screen for a sign-in link, including the link that launched the app. */
export function SignInLinkListener() {
  const { t } = useTranslation('account');
  const { appLinks, sessionStore } = useServices();
  const navigation = useAppNavigation();
  const showToast = useToast();

  const handleUrl = useEffectEvent((url: string | null) => {
    const token = url && parseSignInToken(url);
    if (!token) {
      return;
    }
    if (hasValidSession(sessionStore.getState())) {
      showToast(t('signIn.alreadySignedIn'), 'info');
    } else {
      navigation.navigate('SignIn', { token }, { pop: true });
    }
  });

  useEffect(() => {
    // iOS delivers buffered URLs after the first `getInitialUrl`, so the subscription comes first.
    const unsubscribe = appLinks.onUrl(url => handleUrl(url));
    logRejection(
      'Reading the launch URL',
      appLinks.getInitialUrl().then(url => handleUrl(url)),
    );
    return unsubscribe;
  }, [appLinks]);

  return null;
}
