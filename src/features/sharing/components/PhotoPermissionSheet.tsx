import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../shared/components/ConfirmationSheet';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';

interface PhotoPermissionSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function PhotoPermissionSheet({
  isVisible,
  onClose,
}: PhotoPermissionSheetProps) {
  const { t } = useTranslation(['sharing', 'common']);
  const { permissions } = useServices();
  const settingsAction = useAsyncAction(() => {
    onClose();
    return permissions.openSystemSettings('app');
  });

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      isDestructive={false}
      title={t('permission.title')}
      message={t('permission.message')}
      confirmLabel={t('common:openSettings')}
      onConfirm={settingsAction.run}
      onClose={onClose}
    />
  );
}
