import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  listPrivacyZones,
  type ZoneSettings,
} from '../../../domain/places/privacyZones';
import { ReadErrorState } from '../../../shared/components/ReadErrorState';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { radii, sizes, spacing } from '../../../shared/constants/theme';
import { useSettings } from '../../../shared/hooks/useSettings';
import type { AppMapHandle } from '../../../shared/map/components/AppMap';
import type { ScreenProps } from '../../../shared/types/navigation';
import type { Place } from '../../../shared/types/place';
import { PlaceMapLayout } from '../components/PlaceMapLayout';
import { PlacePanel } from '../components/PlacePanel';
import { usePlace } from '../hooks/placeQueries';
import { createZoneTarget } from '../utils/placeGeometry';
import { buildPlaceSources, buildZoneCellSource } from '../utils/placeSources';

function buildPlaceMap(place: Place, settings: ZoneSettings) {
  const zones = listPrivacyZones([place], settings);
  return {
    target: createZoneTarget(place, zones[0]),
    sources: [
      buildZoneCellSource(zones),
      ...buildPlaceSources([place], settings, () => true),
    ],
  };
}

export function PlaceScreen({ route }: ScreenProps<'Place'>) {
  const { t } = useTranslation('places');
  const hideParking = useSettings(settings => settings.hideParking);
  const { data: place, isPending, refetch } = usePlace(route.params.placeId);
  const mapRef = useRef<AppMapHandle>(null);
  const map = useMemo(
    () => place && buildPlaceMap(place, { hideParking }),
    [place, hideParking],
  );

  useEffect(() => {
    if (map) {
      mapRef.current?.showTarget(map.target);
    }
  }, [map]);

  return (
    <PlaceMapLayout
      mapRef={mapRef}
      mapLabel={t('map.one')}
      initialTarget={map?.target}
      sources={map?.sources ?? []}
    >
      {/* The rename sheet is a descendant, so its taps pass through this view. */}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
      >
        {place && <PlacePanel place={place} />}
        {isPending && (
          <Skeleton style={styles.skeleton}>
            <SkeletonBlock width="60%" height={48} />
            <SkeletonBlock
              height={sizes.touchTarget}
              borderRadius={radii.full}
            />
            <SkeletonBlock height={96} />
          </Skeleton>
        )}
        {!place && !isPending && <ReadErrorState isCompact onRetry={refetch} />}
      </ScrollView>
    </PlaceMapLayout>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl, padding: spacing.lg },
});
