import { useTranslation } from 'react-i18next';
import { MessageState } from '../../../shared/components/MessageState';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';

interface DeviceOnlyStateProps {
  /** Why the screen needs the server. */
  message: string;
}

/** Asks the user to switch device-only mode off. */
export function DeviceOnlyState({ message }: DeviceOnlyStateProps) {
  const { t } = useTranslation('account');
  const { settingsStore } = useServices();
  const disableAction = useAsyncAction(() =>
    settingsStore.saveState({ deviceOnly: false }),
  );

  return (
    <MessageState
      icon="cellphone-lock"
      title={t('deviceOnly.title')}
      message={message}
      action={{ label: t('deviceOnly.action'), onPress: disableAction.run }}
    />
  );
}
