import { useTranslation } from 'react-i18next';
import { HexAvatar } from '../../../shared/components/HexAvatar';
import { Touchable } from '../../../shared/components/Touchable';
import { iconButtonStyles } from '../../../shared/components/IconButton';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useProfile, useServerAccess } from '../../../shared/hooks/useSession';

/** The driver's avatar. Renders nothing while there is no profile to open. */
export function ProfileButton() {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const access = useServerAccess();
  const profile = useProfile();

  if (access !== 'ready' || !profile) {
    return null;
  }
  return (
    <Touchable
      aria-label={t('profile.title')}
      onPress={() => navigation.navigate('Profile')}
      style={[iconButtonStyles.button, iconButtonStyles.circle]}
    >
      <HexAvatar name={profile.displayName} size={34} color="accent" />
    </Touchable>
  );
}
