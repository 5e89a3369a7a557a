import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { RELIABLE_DETECTION_REQUIREMENTS } from '../../../services/permissions/requirements';
import { Notice } from '../../../shared/components/Notice';
import { useServices } from '../../../shared/hooks/useServices';
import { useSettings } from '../../../shared/hooks/useSettings';
import { useUnmetRequirement } from '../hooks/useUnmetRequirement';
import { RequirementNotice } from './RequirementNotice';

/** Shows the first unmet requirement of detection for as long as `autoDetect` is on. */
export function PermissionBanner() {
  const { t } = useTranslation(['permissions', 'common']);
  const { permissionStore, refreshPermissions } = useServices();
  const autoDetect = useSettings(settings => settings.autoDetect);
  const hasRefreshError = useStore(
    permissionStore,
    state => state.hasRefreshError,
  );
  const requirement = useUnmetRequirement(RELIABLE_DETECTION_REQUIREMENTS);

  if (hasRefreshError) {
    return (
      <Notice
        icon="alert"
        title={t('refreshError.title')}
        message={t('refreshError.message')}
        action={{ label: t('common:retry'), onPress: refreshPermissions }}
      />
    );
  }
  return (
    autoDetect && requirement && <RequirementNotice requirement={requirement} />
  );
}
