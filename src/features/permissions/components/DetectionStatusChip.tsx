import { useTranslation } from 'react-i18next';
import { Chip } from '../../../shared/components/Chip';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useDetectionStatus } from '../hooks/useDetectionStatus';

const STATUS_ICONS = {
  on: { icon: 'record', iconColor: 'success' },
  limited: { icon: 'alert', iconColor: 'warning' },
  manual: { icon: 'alert', iconColor: 'warning' },
  off: { icon: 'pause', iconColor: 'textMuted' },
} as const;

export function DetectionStatusChip() {
  const { t } = useTranslation('permissions');
  const navigation = useAppNavigation();
  const status = useDetectionStatus();

  return (
    <Chip
      {...STATUS_ICONS[status]}
      label={t(`detection.${status}.label`)}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
