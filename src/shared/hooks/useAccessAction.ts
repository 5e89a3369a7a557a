import { useTranslation } from 'react-i18next';
import { useAppNavigation } from './useAppNavigation';
import type { ServerAccess } from './useSession';

const SCREEN_BY_ACCESS = {
  deviceOnly: 'Settings',
  signedOut: 'SignIn',
  expired: 'SignIn',
  profileMissing: 'ProfileForm',
} as const;

/** Returns the props of the button that leads from `access` towards `ready`. */
export function useAccessAction(access: ServerAccess) {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  return access === 'ready'
    ? undefined
    : {
        label: t(`access.${access}.action`),
        onPress: () =>
          navigation.navigate(SCREEN_BY_ACCESS[access], undefined, {
            pop: true,
          }),
      };
}
