import { useTranslation } from 'react-i18next';
import {
  isAndroidRequirement,
  type Requirement,
  type RequirementName,
} from '../../../services/permissions/requirements';
import type { IconName } from '../../../shared/components/Icon';
import { useServices } from '../../../shared/hooks/useServices';

interface RequirementContent {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
}

const ICONS: Record<RequirementName, IconName> = {
  locationServices: 'crosshairs-off',
  locationWhenInUse: 'map-marker-off',
  preciseLocation: 'map-marker-radius',
  locationAlways: 'map-marker-alert',
  motion: 'motion-sensor-off',
  backgroundActivity: 'battery-lock',
  backgroundStart: 'car-off',
  batteryOptimization: 'sleep',
  batterySaver: 'battery-alert',
  notifications: 'bell-off',
};

/** Describes an unmet requirement, and what `resolveRequirement` does about it. */
export function useRequirementContent(
  requirement: Requirement,
): RequirementContent {
  const { t } = useTranslation(['permissions', 'common']);
  const { operatingSystem } = useServices().permissions;
  const { name } = requirement;
  const icon = ICONS[name];
  const title = t(`requirements.${name}.title`);
  const message = t(`requirements.${name}.message`);
  const instructions = isAndroidRequirement(name)
    ? t(`requirements.${name}.instructions`)
    : t(`requirements.${name}.instructions.${operatingSystem}`);

  switch (requirement.status) {
    case 'denied':
      return {
        icon,
        title,
        message,
        actionLabel: t(`requirements.${requirement.name}.request`),
      };
    case 'unavailable':
      return {
        icon,
        title: t('unavailable.title'),
        message: t('unavailable.message'),
        actionLabel: t('unavailable.action'),
      };
    default:
      return {
        icon,
        title,
        message: `${message} ${instructions}`,
        actionLabel: t('common:openSettings'),
      };
  }
}
