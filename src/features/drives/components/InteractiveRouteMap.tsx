import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { SCREEN_HEADER_HEIGHT } from '../../../shared/components/ScreenHeader';
import { Text } from '../../../shared/components/Text';
import { colors, radii, sizes, spacing } from '../../../shared/constants/theme';
import { useBottomPadding } from '../../../shared/hooks/useBottomPadding';
import { useLayoutSize } from '../../../shared/hooks/useLayoutSize';
import {
  AppMap,
  type AppMapHandle,
} from '../../../shared/map/components/AppMap';
import { buildEventSource } from '../../../shared/map/utils/pointSources';
import type { HistoryEntry } from '../../../shared/types/history';
import type {
  DriveEvent,
  DriveEventType,
} from '../../../shared/types/driveStatistics';
import type { RouteMap } from '../utils/buildRouteMap';
import { ElevationChart } from './ElevationChart';
import { EventStepper } from './EventStepper';
import { EventTypeTabs } from './EventTypeTabs';

interface InteractiveRouteMapProps {
  entry: HistoryEntry;
  routeMap: RouteMap;
  initialEventType: DriveEventType | null;
}

/** Shows the streets around an event. */
const EVENT_ZOOM = 15;

export function InteractiveRouteMap({
  entry,
  routeMap,
  initialEventType,
}: InteractiveRouteMapProps) {
  const { t } = useTranslation('driveDetail');
  const safeArea = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const panel = useLayoutSize();
  const mapRef = useRef<AppMapHandle>(null);
  const [eventType, setEventType] = useState(initialEventType);
  const events = useMemo(
    () => routeMap.events.filter(event => event.type === eventType),
    [routeMap, eventType],
  );
  const sources = useMemo(
    () => [...routeMap.sources, buildEventSource(events)],
    [routeMap, events],
  );
  const hasProfile = routeMap.elevationProfile.length > 1;

  function showOverview() {
    mapRef.current?.showTarget(routeMap.overviewTarget);
  }

  function selectEventType(selectedType: DriveEventType | null) {
    if (selectedType !== eventType) {
      setEventType(selectedType);
      mapRef.current?.setMarker(null);
    }
    showOverview();
  }

  function showEvent(event: DriveEvent) {
    mapRef.current?.setMarker(event);
    mapRef.current?.showTarget({ center: event, zoom: EVENT_ZOOM });
  }

  return (
    <>
      <AppMap
        ref={mapRef}
        accessibilityLabel={t('map.label')}
        sources={sources}
        initialTarget={routeMap.overviewTarget}
        insets={{
          top: safeArea.top + SCREEN_HEADER_HEIGHT,
          right: 0,
          bottom: bottomPadding + (panel.size?.height ?? 0),
          left: 0,
        }}
      />
      <View style={[styles.controls, { bottom: bottomPadding }]}>
        <IconButton
          icon="fit-to-screen-outline"
          accessibilityLabel={t('map.fit')}
          onPress={showOverview}
          style={styles.fitButton}
        />
        <Card onLayout={panel.onLayout} style={styles.panel}>
          {eventType && events.length > 0 && (
            <EventStepper
              key={eventType}
              eventType={eventType}
              events={events}
              utcOffsetMinutes={entry.utcOffsetMinutes}
              onSelectEvent={showEvent}
            />
          )}
          {!eventType && hasProfile && (
            <ElevationChart
              profile={routeMap.elevationProfile}
              totalDistanceM={entry.distanceM}
              onSelectPoint={point => mapRef.current?.setMarker(point)}
            />
          )}
          {!eventType && !hasProfile && (
            <Text variant="caption" color="textSecondary">
              {t('noAltitude')}
            </Text>
          )}
          <EventTypeTabs
            statistics={entry}
            selectedType={eventType}
            onSelect={selectEventType}
          />
        </Card>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  fitButton: { alignSelf: 'flex-end' },
  panel: {
    gap: spacing.md,
    borderRadius: radii.panel,
    borderColor: colors.border,
    boxShadow: `0 4px 24px ${colors.background}`,
  },
});
