import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Driver } from '../../../../common/api';
import { IconButton } from '../../../shared/components/IconButton';
import { spacing } from '../../../shared/constants/theme';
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
        isPlain
        icon="dots-horizontal"
        accessibilityLabel={t('driverDetails', { name: driver.displayName })}
        onPress={() => openDriver(driver)}
        style={styles.button}
      />
      {driverSheet}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: -spacing.md, marginRight: -spacing.xs },
});
