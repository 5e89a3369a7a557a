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
import { useRouteMap } from '../hooks/driveQueries';
import { getEntryTitle } from '../utils/entryTitles';

export function RouteMapScreen({ route }: ScreenProps<'RouteMap'>) {
  const { entryId, eventType = null } = route.params;
  const safeArea = useSafeAreaInsets();
  const { entry, content: routeMap, isError, retryLoad } = useRouteMap(entryId);

  if (isError || entry === null) {
    return <DriveUnavailable isError={isError} onRetry={retryLoad} />;
  }
  return (
    <View style={styles.screen}>
      {entry && routeMap && (
        <InteractiveRouteMap
          entry={entry}
          routeMap={routeMap}
          initialEventType={eventType}
        />
      )}
      <EdgeFade
        edge="top"
        height={safeArea.top + 1.5 * SCREEN_HEADER_HEIGHT}
        middleOpacity={0.95}
      />
      <ScreenHeader isFloating title={entry && getEntryTitle(entry)} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: mapColors.land },
});
