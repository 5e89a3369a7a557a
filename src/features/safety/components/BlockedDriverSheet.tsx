import { useTranslation } from 'react-i18next';
import type { ListedDriver } from '../../../../common/api';
import { Button } from '../../../shared/components/Button';
import { ErrorNotice } from '../../../shared/components/ErrorNotice';
import { Text } from '../../../shared/components/Text';
import { useDriverLabels } from '../../../shared/game/useDriverLabels';
import { useInlineApiAction } from '../../../shared/hooks/useApiAction';
import { useToast } from '../../../shared/hooks/useToast';
import { useUnblockMutation } from '../hooks/safetyQueries';
import { DriverSafetySheet } from './DriverSafetySheet';

interface BlockedDriverSheetProps {
  driver: ListedDriver;
  onClose(): void;
}

export function BlockedDriverSheet({
  driver,
  onClose,
}: BlockedDriverSheetProps) {
  const { t } = useTranslation('safety');
  const showToast = useToast();
  const { name } = useDriverLabels(driver);
  const mutation = useUnblockMutation(() => {
    showToast(t('unblock.done', { name }));
    onClose();
  });
  const unblockAction = useInlineApiAction(() =>
    mutation.mutateAsync({ params: { userId: driver.userId } }),
  );

  return (
    <DriverSafetySheet isBlocked driver={driver} onClose={onClose}>
      <Text color="textSecondary">{t('unblock.message')}</Text>
      <ErrorNotice message={unblockAction.errorMessage} />
      <Button
        label={t('unblock.confirm')}
        isLoading={unblockAction.isPending}
        onPress={unblockAction.run}
      />
    </DriverSafetySheet>
  );
}
