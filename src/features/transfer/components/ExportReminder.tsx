import { useTranslation } from 'react-i18next';
import { DismissibleCard } from '../../../shared/components/DismissibleCard';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import {
  useDismissExportReminder,
  useExportStatus,
} from '../hooks/exportStatusQueries';

export function ExportReminder() {
  const { t } = useTranslation('transfer');
  const navigation = useAppNavigation();
  const { data: status } = useExportStatus();
  const dismissAction = useDismissExportReminder();

  if (!status?.isReminderDue) {
    return null;
  }
  return (
    <DismissibleCard
      icon="tray-arrow-up"
      title={t('reminder.title', { count: status.unexportedDriveCount })}
      message={t('reminder.message')}
      onPress={() => navigation.navigate('Transfer')}
      dismissLabel={t('reminder.dismiss')}
      onDismiss={dismissAction.run}
    />
  );
}
