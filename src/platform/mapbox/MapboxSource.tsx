import { CircleLayer, FillLayer, LineLayer, ShapeSource } from '@rnmapbox/maps';
import { memo } from 'react';
import { useStore } from 'zustand';
import type { FrameStore } from '../../shared/map/utils/frameStore';
import { buildMarkerSource } from '../../shared/map/utils/pointSources';
import { findRevealThreshold } from '../../shared/map/utils/reveal';
import { buildRevealFilter } from '../../shared/map/utils/styleExpressions';
import type { MapLayer, MapSource } from '../../shared/types/map';
import {
  buildCircleStyle,
  buildFillStyle,
  buildLineStyle,
} from './layerStyles';

interface MapboxSourceProps {
  source: MapSource;
  frameStore: FrameStore;
  /** The source's layers are inserted directly below this one, or on top if it is omitted. */
  upperLayerId?: string;
}

interface MapboxLayerProps extends MapboxSourceProps {
  layer: MapLayer;
}

function MapboxLayer({
  source,
  layer,
  frameStore,
  upperLayerId,
}: MapboxLayerProps) {
  const progress = useStore(frameStore, frame => {
    switch (layer.reveal) {
      case 'length':
        return frame.progress;
      case 'features':
        return findRevealThreshold(source.features, frame.progress);
      default:
        return 1;
    }
  });
  const layerProps = {
    id: layer.id,
    sourceID: source.id,
    belowLayerID: upperLayerId,
    filter:
      layer.reveal === 'features' ? buildRevealFilter(progress) : undefined,
  };

  switch (layer.type) {
    case 'fill':
      return <FillLayer {...layerProps} style={buildFillStyle(layer)} />;
    case 'line':
      return (
        <LineLayer {...layerProps} style={buildLineStyle(layer, progress)} />
      );
    case 'circle':
      return <CircleLayer {...layerProps} style={buildCircleStyle(layer)} />;
  }
}

/** Memoized, because `ShapeSource` serializes its whole shape on each render. */
export const MapboxSource = memo((props: MapboxSourceProps) => {
  const { id, features, layers } = props.source;
  return (
    <ShapeSource
      id={id}
      shape={{ type: 'FeatureCollection', features }}
      lineMetrics={layers.some(layer => layer.reveal === 'length')}
    >
      {layers.map(layer => (
        <MapboxLayer key={layer.id} layer={layer} {...props} />
      ))}
    </ShapeSource>
  );
});

export const MapboxMarker = memo(
  ({ frameStore }: Pick<MapboxSourceProps, 'frameStore'>) => {
    const marker = useStore(frameStore, frame => frame.marker);
    return (
      <MapboxSource
        source={buildMarkerSource(marker)}
        frameStore={frameStore}
      />
    );
  },
);
