import { useTranslation } from 'react-i18next';
import { useServices } from '../../../shared/hooks/useServices';
import { useSettings } from '../../../shared/hooks/useSettings';
import { useUnmetRequirement } from '../../permissions';
import { useSaveSettings } from '../hooks/useSaveSettings';
import { SwitchRow } from './SwitchRow';

function useCanNotify(): boolean {
  const { operatingSystem } = useServices().permissions;
  const requirement = useUnmetRequirement(['notifications']);
  // Until the user refuses notifications, iOS delivers them provisionally.
  return (
    !requirement ||
    (operatingSystem === 'ios' && requirement.status === 'denied')
  );
}

export function DriveSummaryRow() {
  const { t } = useTranslation('settings');
  const notifyAfterDrive = useSettings(settings => settings.notifyAfterDrive);
  const saveSettings = useSaveSettings();
  const isPrevented = !useCanNotify() && notifyAfterDrive;

  return (
    <SwitchRow
      icon="bell-outline"
      title={t('driveSummary.title')}
      subtitle={t(
        isPrevented ? 'driveSummary.notAllowed' : 'driveSummary.description',
      )}
      isOn={notifyAfterDrive}
      onChange={isOn => saveSettings({ notifyAfterDrive: isOn })}
    />
  );
}
