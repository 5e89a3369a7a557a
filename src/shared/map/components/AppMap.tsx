import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Coordinate } from '../../../../common/geo';
import { NO_INSETS } from '../../../domain/geometry/camera';
import { mapColors } from '../../constants/theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../hooks/useServices';
import type {
  CameraTarget,
  MapInsets,
  MapSource,
  MapStyleName,
  MapViewport,
} from '../../types/map';
import { useMapCommands, type MapCommands } from '../hooks/useMapCommands';
import { useMapFallback, type MapStatus } from '../hooks/useMapFallback';
import { FlatMapView } from './FlatMapView';
import { MapFallbackNotice } from './MapFallbackNotice';

export interface AppMapHandle extends MapCommands {
  /** Mounts the injected map again after a load timeout. */
  retryLoad(): void;
}

interface AppMapProps {
  ref?: Ref<AppMapHandle>;
  accessibilityLabel: string;
  /** In drawing order, bottom first. Memoize each source. */
  sources: readonly MapSource[];
  /** Read once, on mount. Use `showTarget` afterwards. */
  initialTarget: CameraTarget;
  insets?: MapInsets;
  styleName?: MapStyleName;
  isInteractive?: boolean;
  /** Omits place names, the scale and the notice, for a map behind other content. */
  isBackdrop?: boolean;
  onLoad?(): void;
  /** A screen that passes this shows its own fallback notice instead of the map's. */
  onStatusChange?(status: MapStatus): void;
  /** Called on mount, after a gesture and on `showTarget`. */
  onViewportChange?(viewport: MapViewport): void;
  onPress?(coordinate: Coordinate): void;
}

/** Fills its parent with the injected map, or with the flat map when that one is unavailable. */
export function AppMap({
  ref,
  accessibilityLabel,
  sources,
  initialTarget,
  insets = NO_INSETS,
  styleName = 'dark',
  isInteractive = true,
  isBackdrop = false,
  onLoad,
  onStatusChange,
  onViewportChange,
  onPress,
}: AppMapProps) {
  const { MapView, configuration } = useServices();
  const { fallbackReason, isLoading, markLoaded, retryLoad } = useMapFallback();
  const screenFrame = useSafeAreaFrame();
  const { size: layoutSize, onLayout } = useLayoutSize();
  const size = layoutSize ?? screenFrame;
  const map = useMapCommands({ initialTarget, size, insets, onViewportChange });
  useImperativeHandle(ref, () => ({ ...map.commands, retryLoad }));

  const reportStatus = useEffectEvent(() =>
    onStatusChange?.({ fallbackReason, isLoading }),
  );
  useEffect(() => reportStatus(), [fallbackReason, isLoading]);

  function handleLoad() {
    if (!fallbackReason) {
      markLoaded();
    }
    map.restoreState();
    onLoad?.();
  }

  function handlePress(coordinate: Coordinate) {
    if (onPress) {
      // A tap may open a panel, whose new insets must not move what was tapped.
      map.releaseTarget();
      onPress(coordinate);
    }
  }

  const mapProps = {
    ref: map.mapRef,
    sources,
    initialCamera: map.getCamera(),
    insets,
    isInteractive,
    hasLabels: !isBackdrop,
    onLoad: handleLoad,
    onCameraIdle: map.recordCamera,
    onPress: handlePress,
  };

  return (
    <View style={styles.container} onLayout={onLayout}>
      {/* A sibling, because an accessible parent would hide the attribution button. */}
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        style={StyleSheet.absoluteFill}
      />
      {fallbackReason || !configuration.mapboxAccessToken ? (
        <FlatMapView {...mapProps} size={size} />
      ) : (
        <MapView
          {...mapProps}
          accessToken={configuration.mapboxAccessToken}
          styleName={styleName}
        />
      )}
      {fallbackReason && !isBackdrop && !onStatusChange && (
        <MapFallbackNotice
          reason={fallbackReason}
          insets={insets}
          onRetry={retryLoad}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: mapColors.land,
  },
});
