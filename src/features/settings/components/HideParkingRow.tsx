import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../shared/components/ConfirmationSheet';
import { useSettings } from '../../../shared/hooks/useSettings';
import { useSaveSettings } from '../hooks/useSaveSettings';
import { SwitchRow } from './SwitchRow';

/** The user confirms switching it off, because an upload cannot be withdrawn. */
export function HideParkingRow() {
  const { t } = useTranslation('places');
  const hideParking = useSettings(settings => settings.hideParking);
  const saveSettings = useSaveSettings();
  const [isConfirming, setIsConfirming] = useState(false);

  function saveHideParking(isOn: boolean) {
    setIsConfirming(false);
    saveSettings({ hideParking: isOn });
  }

  return (
    <>
      <SwitchRow
        icon="shield-home"
        title={t('hideParking.title')}
        subtitle={t('hideParking.description')}
        isOn={hideParking}
        onChange={isOn =>
          isOn ? saveHideParking(true) : setIsConfirming(true)
        }
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t('hideParking.confirmation.title')}
        message={t('hideParking.confirmation.message')}
        confirmLabel={t('hideParking.confirmation.confirm')}
        onConfirm={() => saveHideParking(false)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
