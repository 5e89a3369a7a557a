import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../../../services/api/ApiError';
import { getApiErrorMessage } from '../../../services/api/apiMessages';
import type { IconName } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import type { ColorName } from '../../../shared/constants/theme';
import { useServerRefetch } from '../../../shared/hooks/useApiQuery';
import { useCellRefetch } from '../hooks/cellQueries';
import { MapPanel } from './MapPanel';
import { PanelCaption } from './PanelCaption';
import { PanelBadge, PanelHeading } from './PanelHeading';

interface LocalErrorPanelProps {
  onClose?(): void;
}

interface ServerErrorPanelProps extends LocalErrorPanelProps {
  error: Error;
}

interface ErrorPanelProps extends LocalErrorPanelProps {
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
  onRetry(): void;
}

function ErrorPanel({
  icon,
  color,
  title,
  message,
  onRetry,
  onClose,
}: ErrorPanelProps) {
  const { t } = useTranslation();
  return (
    <MapPanel footer={<PanelCaption>{message}</PanelCaption>}>
      <PanelHeading
        badge={<PanelBadge icon={icon} color={color} />}
        title={title}
        action={
          <IconButton
            icon="refresh"
            color="accent"
            accessibilityLabel={t('retry')}
            onPress={onRetry}
          />
        }
        onClose={onClose}
      />
    </MapPanel>
  );
}

export function LocalErrorPanel({ onClose }: LocalErrorPanelProps) {
  const { t } = useTranslation();
  const refetch = useCellRefetch();
  return (
    <ErrorPanel
      icon="database-alert"
      color="error"
      title={t('readError.title')}
      message={t('readError.message')}
      onRetry={refetch}
      onClose={onClose}
    />
  );
}

export function ServerErrorPanel({ error, onClose }: ServerErrorPanelProps) {
  const { t } = useTranslation('account');
  const refetch = useServerRefetch();
  const isOffline = isConnectionError(error);
  return (
    <ErrorPanel
      icon={isOffline ? 'cloud-off-outline' : 'cloud-alert'}
      color={isOffline ? 'warning' : 'error'}
      title={t(isOffline ? 'query.offlineTitle' : 'query.errorTitle')}
      message={getApiErrorMessage(error)}
      onRetry={refetch}
      onClose={onClose}
    />
  );
}
