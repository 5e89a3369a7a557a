import { useTranslation } from 'react-i18next';
import type { Profile } from '../../../../common/api';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { AccountGate } from '../../../shared/game/AccountGate';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import {
  useProfile,
  useServerAccess,
  useVisibility,
} from '../../../shared/hooks/useSession';
import type { ScreenProps } from '../../../shared/types/navigation';
import { CarShowcase } from '../../garage';
import { TrophyShelf } from '../../trophies';
import { ProfileHeader } from '../components/ProfileHeader';
import { SeasonHoldingsCard } from '../components/SeasonHoldingsCard';

function ProfileContent({ profile }: { profile: Profile }) {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const visibility = useVisibility();

  return (
    <>
      <ProfileHeader profile={profile} />
      {visibility === 'hidden' && (
        <Notice
          icon="eye-off"
          color="textSecondary"
          message={t('profile.hidden')}
        />
      )}
      <CarShowcase
        car={profile.car}
        action={
          <Button
            isCompact
            variant={profile.car ? 'secondary' : 'primary'}
            label={t(profile.car ? 'profile.changeCar' : 'profile.chooseCar')}
            onPress={() => navigation.navigate('Garage')}
          />
        }
      />
      <SeasonHoldingsCard />
      <TrophyShelf />
    </>
  );
}

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation('account');
  const profile = useProfile();
  const isEditable = useServerAccess() === 'ready';

  return (
    <Screen
      title={t('profile.title')}
      action={
        isEditable ? (
          <IconButton
            icon="pencil"
            accessibilityLabel={t('profileForm.edit.title')}
            onPress={() => navigation.navigate('ProfileForm')}
          />
        ) : undefined
      }
    >
      <AccountGate
        icon="account"
        title={t('profile.gateTitle')}
        message={t('profile.gateMessage')}
      >
        {profile && <ProfileContent profile={profile} />}
      </AccountGate>
    </Screen>
  );
}
