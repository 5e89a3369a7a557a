import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ALL_REQUIREMENTS } from '../../../services/permissions/requirements';
import { ListRow } from '../../../shared/components/ListRow';
import { useSettings } from '../../../shared/hooks/useSettings';
import {
  PermissionBanner,
  PermissionChecklistSheet,
  useDetectionStatus,
  useUnmetRequirement,
} from '../../permissions';
import { useSaveSettings } from '../hooks/useSaveSettings';
import { DriveSummaryRow } from './DriveSummaryRow';
import { SettingsSection } from './SettingsSection';
import { SwitchRow } from './SwitchRow';

export function RecordingSection() {
  const { t } = useTranslation(['settings', 'permissions']);
  const autoDetect = useSettings(settings => settings.autoDetect);
  const saveSettings = useSaveSettings();
  const detectionStatus = useDetectionStatus();
  const unmetRequirement = useUnmetRequirement(ALL_REQUIREMENTS);
  const [isChecklistVisible, setIsChecklistVisible] = useState(false);

  return (
    <>
      <SettingsSection title={t('sections.recording')}>
        <SwitchRow
          icon="car-connected"
          title={t('autoDetect')}
          subtitle={t(`permissions:detection.${detectionStatus}.description`)}
          isOn={autoDetect}
          onChange={isOn => saveSettings({ autoDetect: isOn })}
        />
        <DriveSummaryRow />
        <ListRow
          icon={unmetRequirement ? 'map-marker-alert' : 'map-marker-check'}
          title={t('permissions:checklist.title')}
          subtitle={
            unmetRequirement
              ? t(`permissions:requirements.${unmetRequirement.name}.title`)
              : t('permissions:checklist.allMet')
          }
          onPress={() => setIsChecklistVisible(true)}
        />
      </SettingsSection>
      <PermissionBanner />
      <PermissionChecklistSheet
        isVisible={isChecklistVisible}
        onClose={() => setIsChecklistVisible(false)}
      />
    </>
  );
}
