import { useTranslation } from 'react-i18next';
import type { Driver } from '../../../../common/api';
import { IconButton } from '../../../shared/components/IconButton';
import { useServerAccess } from '../../../shared/hooks/useSession';
import { useDriverDetails } from '../hooks/useDriverDetails';

interface DriverDetailsButtonProps {
  driver: Driver;
}

/** Opens the details of a driver who is not shown as a row. */
export function DriverDetailsButton({ driver }: DriverDetailsButtonProps) {
  const { t } = useTranslation('friends');
  const access = useServerAccess();
  const { openDriver, driverSheet } = useDriverDetails();

  if (access !== 'ready') {
    return null;
  }
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        accessibilityLabel={t('driverDetails', { name: driver.displayName })}
        onPress={() => openDriver(driver)}
      />
      {driverSheet}
    </>
  );
}
