import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { Coordinate } from '../../../../common/geo';
import { MessageState } from '../../../shared/components/MessageState';
import { ReadErrorState } from '../../../shared/components/ReadErrorState';
import { useSettings } from '../../../shared/hooks/useSettings';
import type { MapViewport } from '../../../shared/types/map';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useDefaultTarget } from '../../territory';
import { PlaceList } from '../components/PlaceList';
import { PlaceMapLayout } from '../components/PlaceMapLayout';
import { usePlacePages, usePlacesInBounds } from '../hooks/placeQueries';
import { createOverviewTarget, findPressedPlace } from '../utils/placeGeometry';
import { buildPlaceSources } from '../utils/placeSources';

export function PlacesScreen({ navigation }: ScreenProps<'Places'>) {
  const { t } = useTranslation('places');
  const hideParking = useSettings(settings => settings.hideParking);
  const { data: places, status, fetchNextPage, refetch } = usePlacePages();
  const defaultTarget = useDefaultTarget('drive').data;
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const drawnPlaces = usePlacesInBounds(places && viewport?.bounds).data;
  const sources = useMemo(
    () =>
      buildPlaceSources(
        drawnPlaces ?? [],
        { hideParking },
        place => place.name !== null,
      ),
    [drawnPlaces, hideParking],
  );

  function openPressedPlace(coordinate: Coordinate) {
    const place =
      viewport &&
      findPressedPlace(drawnPlaces ?? [], coordinate, viewport.zoom);
    if (place) {
      navigation.navigate('Place', { placeId: place.id });
    }
  }

  function renderPanel() {
    if (status === 'error') {
      return (
        <ScrollView alwaysBounceVertical={false}>
          <ReadErrorState isCompact onRetry={refetch} />
        </ScrollView>
      );
    }
    if (places?.length === 0) {
      return (
        <ScrollView alwaysBounceVertical={false}>
          <MessageState
            isCompact
            icon="map-marker-radius"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.popTo('Drives'),
            }}
          />
        </ScrollView>
      );
    }
    return (
      <PlaceList
        places={places}
        onEndReached={() => fetchNextPage({ cancelRefetch: false })}
      />
    );
  }

  return (
    <PlaceMapLayout
      title={t('title')}
      mapLabel={t('map.all')}
      initialTarget={
        status === 'pending'
          ? null
          : (createOverviewTarget(places ?? []) ?? defaultTarget)
      }
      sources={sources}
      onViewportChange={setViewport}
      onMapPress={openPressedPlace}
    >
      {renderPanel()}
    </PlaceMapLayout>
  );
}
