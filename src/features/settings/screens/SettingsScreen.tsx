import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { useSessionStatus } from '../../../shared/hooks/useSession';
import type { ScreenProps } from '../../../shared/types/navigation';
import { AccountAddressRow } from '../components/AccountAddressRow';
import { AccountRow } from '../components/AccountRow';
import { DeviceOnlyRow } from '../components/DeviceOnlyRow';
import { DrivesSection } from '../components/DrivesSection';
import { HideParkingRow } from '../components/HideParkingRow';
import { HidePublicRow } from '../components/HidePublicRow';
import { RecordingSection } from '../components/RecordingSection';
import { SettingsSection } from '../components/SettingsSection';
import { SignOutRow } from '../components/SignOutRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'places', 'safety']);
  const hasAccount = useSessionStatus() !== 'signedOut';

  return (
    <Screen title={t('title')}>
      <SettingsSection>
        <AccountRow />
      </SettingsSection>
      <RecordingSection />
      <SettingsSection title={t('privacy.title')}>
        <DeviceOnlyRow />
        <HidePublicRow />
        <ListRow
          icon="account-cancel"
          title={t('safety:blockedList.title')}
          onPress={() => navigation.navigate('BlockedDrivers')}
        />
        <HideParkingRow />
        <ListRow
          icon="map-marker-radius"
          title={t('places:title')}
          subtitle={t('places:settingsDescription')}
          onPress={() => navigation.navigate('Places')}
        />
        <ListRow
          icon="shield-check"
          title={t('privacy.link')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </SettingsSection>
      <DrivesSection />
      <SettingsSection>
        <ListRow
          icon="information"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </SettingsSection>
      {hasAccount && (
        <SettingsSection title={t('sections.account')}>
          <AccountAddressRow />
          <SignOutRow />
          <ListRow
            isDestructive
            icon="account-remove"
            title={t('deleteAccount')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </SettingsSection>
      )}
    </Screen>
  );
}
