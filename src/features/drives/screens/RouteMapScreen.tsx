import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EdgeFade } from '../../../shared/components/EdgeFade';
import {
  SCREEN_HEADER_HEIGHT,
  ScreenHeader,
} from '../../../shared/components/ScreenHeader';
import { mapColors } from '../../../shared/constants/theme';
import type { ScreenProps } from '../../../shared/types/navigation';
import { DriveUnavailable } from '../components/DriveUnavailable';
import { InteractiveRouteMap } from '../components/InteractiveRouteMap';
import { useRouteMap } from '../hooks/useRouteMap';
import { getDriveTitle } from '../utils/getDriveTitle';

export function RouteMapScreen({ route }: ScreenProps<'RouteMap'>) {
  const { driveId, eventType = null } = route.params;
  const safeArea = useSafeAreaInsets();
  const { drive, routeMap, isError, retryLoad } = useRouteMap(driveId);

  if (isError || drive === null) {
    return <DriveUnavailable isError={isError} onRetry={retryLoad} />;
  }
  return (
    <View style={styles.screen}>
      {drive && routeMap && (
        <InteractiveRouteMap
          drive={drive}
          routeMap={routeMap}
          initialEventType={eventType}
        />
      )}
      <EdgeFade edge="top" height={safeArea.top + 1.5 * SCREEN_HEADER_HEIGHT} />
      <ScreenHeader isFloating title={drive && getDriveTitle(drive)} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: mapColors.land },
});
