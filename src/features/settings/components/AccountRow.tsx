import { useTranslation } from 'react-i18next';
import { HexAvatar } from '../../../shared/components/HexAvatar';
import { HexBadge } from '../../../shared/components/HexBadge';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useProfile, useSessionStatus } from '../../../shared/hooks/useSession';

const AVATAR_SIZE = 52;

const ROUTES_BY_STATUS = {
  signedOut: 'SignIn',
  expired: 'SignIn',
  profileMissing: 'ProfileForm',
  ready: 'Profile',
} as const;

/** Opens the profile, or the step that is missing before there is one. */
export function AccountRow() {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const status = useSessionStatus();
  const profile = useProfile();
  const openAccount = () => navigation.navigate(ROUTES_BY_STATUS[status]);

  if (status === 'ready') {
    return (
      profile && (
        <ListRow
          leading={
            <HexAvatar
              name={profile.displayName}
              size={AVATAR_SIZE}
              color="accent"
            />
          }
          title={profile.displayName}
          subtitle={t('account.ready.description')}
          onPress={openAccount}
        />
      )
    );
  }
  const color = status === 'signedOut' ? 'accent' : 'warning';
  return (
    <ListRow
      leading={
        <HexBadge size={AVATAR_SIZE} color={color}>
          <Icon name="account" size={26} color={color} />
        </HexBadge>
      }
      title={t(`account.${status}.title`)}
      subtitle={t(`account.${status}.description`)}
      onPress={openAccount}
    />
  );
}
