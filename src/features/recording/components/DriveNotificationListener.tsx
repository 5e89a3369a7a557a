import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useServices } from '../../../shared/hooks/useServices';
import { logRejection } from '../../../shared/utils/logError';

/** Opens the drive of a pressed notification, and removes the summary once the app is open. */
export function DriveNotificationListener() {
  const { appLifecycle, notifications } = useServices();
  const navigation = useAppNavigation();

  useEffect(
    () =>
      notifications.onDrivePress(driveId =>
        navigation.dispatch(StackActions.push('DriveDetail', { driveId })),
      ),
    [navigation, notifications],
  );

  useEffect(() => {
    function hideSummaryInForeground() {
      if (appLifecycle.isForeground()) {
        logRejection(
          'Hiding the summary notification',
          notifications.hideSummaryNotification(),
        );
      }
    }
    hideSummaryInForeground();
    return appLifecycle.onChange(hideSummaryInForeground);
  }, [appLifecycle, notifications]);

  return null;
}
