import { useEffect, useState } from 'react';
import type { MapViewProps } from '../../shared/types/map';
import { logRejection } from '../../shared/utils/logError';
import { memoize } from '../../shared/utils/memoize';

type MapboxModule = typeof import('./MapboxMapView');

const loadMapbox = memoize(async (accessToken: string) => {
  const mapboxModule: MapboxModule = require('./MapboxMapView');
  await mapboxModule.configureMapbox(accessToken);
  return mapboxModule;
});

/**
 * Loads the Mapbox SDK when the first map mounts, so that it costs nothing at startup and never
 * runs in device-only mode. If loading fails, `onLoad` is never called and the caller times out.
 */
export function LazyMapboxMapView(props: MapViewProps) {
  const [mapbox, setMapbox] = useState<MapboxModule | null>(null);

  useEffect(() => {
    logRejection(
      'Loading Mapbox',
      loadMapbox(props.accessToken).then(setMapbox),
    );
  }, [props.accessToken]);

  return mapbox && <mapbox.MapboxMapView {...props} />;
}
