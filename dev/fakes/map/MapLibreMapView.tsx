import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type CSSProperties,
} from 'react';
import { wrapDegrees } from '../../../common/geo';
import {
  MAX_PITCH_DEG,
  MAX_ZOOM,
  MIN_ZOOM,
} from '../../../src/domain/geometry/camera';
import { colors, fonts } from '../../../src/shared/constants/theme';
import { computeOrnamentPosition } from '../../../src/shared/map/utils/ornamentPosition';
import type { MapCamera, MapViewProps } from '../../../src/shared/types/map';
import { MapLibreSources } from './MapLibreSources';
import { buildPreviewStyle } from './previewStyle';
import { REVOKED_ACCESS_TOKEN } from './revokedAccessToken';
import { showCityLabels } from './showCityLabels';

import 'maplibre-gl/dist/maplibre-gl.css';

setWorkerUrl(workerUrl);

function convertToCameraOptions({
  center,
  zoom,
  pitchDeg = 0,
  headingDeg = 0,
}: MapCamera) {
  return {
    center: { lat: center.latitude, lng: center.longitude },
    zoom,
    pitch: pitchDeg,
    bearing: headingDeg,
  };
}

function convertToCoordinate({ lat, lng }: { lat: number; lng: number }) {
  return { latitude: lat, longitude: wrapDegrees(lng) };
}

/**
 * The preview's map. It has no satellite imagery, so both styles show the dark map. Its
 * `data-map-state` attribute is `idle` once everything has been drawn, and `busy` before.
 */
export function MapLibreMapView(props: MapViewProps) {
  const { ref, sources, insets, isInteractive, hasLabels } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const loaded = useRef<{ map: MapLibreMap; sources: MapLibreSources }>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const container = containerRef.current!;
    const map = new MapLibreMap({
      ...convertToCameraOptions(getProps().initialCamera),
      container,
      style: buildPreviewStyle(getProps()),
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxPitch: MAX_PITCH_DEG,
      dragRotate: false,
      touchPitch: false,
      boxZoom: false,
      keyboard: false,
      dragPan: isInteractive,
      scrollZoom: isInteractive,
      doubleClickZoom: isInteractive,
      touchZoomRotate: isInteractive,
      attributionControl: false,
      fadeDuration: 0,
    });
    map.touchZoomRotate.disableRotation();
    map.on('render', () => container.setAttribute('data-map-state', 'busy'));
    map.on('idle', () => container.setAttribute('data-map-state', 'idle'));
    map.on('click', event =>
      getProps().onPress(convertToCoordinate(event.lngLat)),
    );
    // MapLibre omits `originalEvent` from a zoom that consists of a single wheel event.
    let isWheelZoom = false;
    map.on('wheel', () => {
      isWheelZoom = isInteractive;
    });
    map.on('moveend', event => {
      if (event.originalEvent || isWheelZoom) {
        isWheelZoom = false;
        const center = convertToCoordinate(map.getCenter());
        getProps().onCameraIdle({ center, zoom: map.getZoom() });
      }
    });
    // `load` would also wait for tiles, which software rendering can delay past the load timeout.
    map.on('style.load', () => {
      if (getProps().accessToken === REVOKED_ACCESS_TOKEN) {
        return;
      }

      loaded.current = { map, sources: new MapLibreSources(map) };
      loaded.current.sources.setSources(getProps().sources);
      getProps().onLoad();
      if (hasLabels) {
        showCityLabels(map);
      }
    });
    return () => {
      loaded.current = null;
      map.remove();
    };
  }, [isInteractive, hasLabels]);

  useEffect(() => loaded.current?.sources.setSources(sources), [sources]);

  useImperativeHandle(ref, () => ({
    setCamera(camera, transition) {
      loaded.current?.map.easeTo({
        ...convertToCameraOptions(camera),
        ...(transition?.easing === 'linear' && {
          easing: fraction => fraction,
        }),
        duration: transition?.durationMs ?? 0,
      });
    },
    setProgress: progress => loaded.current?.sources.setProgress(progress),
    setMarker: coordinate => loaded.current?.sources.setMarker(coordinate),
  }));

  return (
    <>
      <div ref={containerRef} data-map-state="busy" style={styles.map} />
      <span
        style={{ ...styles.attribution, ...computeOrnamentPosition(insets) }}
      >
        © OpenStreetMap
      </span>
    </>
  );
}

const styles = {
  map: { position: 'absolute', inset: 0 },
  attribution: {
    position: 'absolute',
    color: colors.textMuted,
    font: `12px ${fonts.regular}`,
    pointerEvents: 'none',
  },
} satisfies Record<string, CSSProperties>;
