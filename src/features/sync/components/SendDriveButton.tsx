import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { useApiAction } from '../../../shared/hooks/useApiAction';
import { useSettings } from '../../../shared/hooks/useSettings';
import { useDriveSync } from '../hooks/syncQueries';
import { DeviceOnlyOptInSheet } from './DeviceOnlyOptInSheet';

interface SendDriveButtonProps {
  driveId: string;
}

/** Sends a skipped or rejected drive. In device-only mode it asks for confirmation first. */
export function SendDriveButton({ driveId }: SendDriveButtonProps) {
  const { t } = useTranslation('sync');
  const { sendDrive } = useDriveSync(driveId);
  const isDeviceOnly = useSettings(settings => settings.deviceOnly);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sendAction = useApiAction(sendDrive);

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="cloud-upload"
        label={t('send')}
        isLoading={sendAction.isPending}
        onPress={isDeviceOnly ? () => setIsSheetVisible(true) : sendAction.run}
      />
      {isSheetVisible && (
        <DeviceOnlyOptInSheet
          driveId={driveId}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
