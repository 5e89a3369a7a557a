import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../shared/components/ConfirmationSheet';
import { useSessionStatus } from '../../../shared/hooks/useSession';
import { useSettings } from '../../../shared/hooks/useSettings';
import { useSaveSettings } from '../hooks/useSaveSettings';
import { SwitchRow } from './SwitchRow';

/** A signed-in user confirms the mode first, because it marks pending drives as skipped. */
export function DeviceOnlyRow() {
  const { t } = useTranslation('settings');
  const deviceOnly = useSettings(settings => settings.deviceOnly);
  const hasAccount = useSessionStatus() !== 'signedOut';
  const saveSettings = useSaveSettings();
  const [isConfirming, setIsConfirming] = useState(false);

  function saveDeviceOnly(isOn: boolean) {
    setIsConfirming(false);
    saveSettings({ deviceOnly: isOn });
  }

  return (
    <>
      <SwitchRow
        icon="cellphone-lock"
        title={t('deviceOnly.title')}
        subtitle={t('deviceOnly.description')}
        isOn={deviceOnly}
        onChange={isOn =>
          isOn && hasAccount ? setIsConfirming(true) : saveDeviceOnly(isOn)
        }
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        isDestructive={false}
        title={t('deviceOnly.confirmation.title')}
        message={t('deviceOnly.confirmation.message')}
        confirmLabel={t('deviceOnly.confirmation.confirm')}
        onConfirm={() => saveDeviceOnly(true)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
