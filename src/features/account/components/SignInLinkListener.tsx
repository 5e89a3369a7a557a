import { useTranslation } from 'react-i18next';
import { parseSignInToken } from '../../../services/session/signIn';
import { useAppLinks } from '../../../shared/hooks/useAppLinks';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useServices } from '../../../shared/hooks/useServices';
import { useToast } from '../../../shared/hooks/useToast';
import { hasValidSession } from '../../../store/sessionStore';

/** Opens the sign-in screen for a sign-in link, including the link that launched the app. */
export function SignInLinkListener() {
  const { t } = useTranslation('account');
  const { sessionStore } = useServices();
  const navigation = useAppNavigation();
  const showToast = useToast();

  useAppLinks(url => {
    const token = parseSignInToken(url);
    if (!token) {
      return;
    }
    if (hasValidSession(sessionStore.getState())) {
      showToast(t('signIn.alreadySignedIn'), 'info');
    } else {
      navigation.navigate('SignIn', { token }, { pop: true });
    }
  });

  return null;
}
