import { memo, useMemo } from 'react';
import { Path, type PathProps } from 'react-native-svg';
import { useStore } from 'zustand';
import type { Projection } from '../../../domain/geometry/camera';
import type { MapLayer, MapSource } from '../../types/map';
import type { FrameStore } from '../utils/frameStore';
import { countRevealedFeatures } from '../utils/reveal';
import {
  batchFeatures,
  computePathLength,
  projectFeature,
  type PathBatch,
  type ProjectedFeature,
} from '../utils/svgPaths';

interface FlatMapSourceProps {
  source: MapSource;
  projection: Projection;
  frameStore: FrameStore;
}

interface FlatMapLayerProps extends Omit<FlatMapSourceProps, 'projection'> {
  layer: MapLayer;
  features: ProjectedFeature[];
}

function convertToPaint(
  layer: MapLayer,
  { color, opacity }: PathBatch,
): PathProps {
  switch (layer.type) {
    case 'fill':
      return { fill: color, fillOpacity: opacity };
    case 'circle':
      return {
        fill: color,
        fillOpacity: opacity,
        stroke: layer.stroke?.color,
        strokeWidth: layer.stroke?.width,
      };
    case 'line':
      return {
        fill: 'none',
        stroke: color,
        strokeOpacity: opacity,
        strokeWidth: layer.width,
        strokeLinejoin: 'round',
        strokeLinecap: layer.dashPattern ? 'butt' : 'round',
        strokeDasharray: layer.dashPattern?.map(length => length * layer.width),
      };
  }
}

function FlatMapLayer({
  source,
  layer,
  features,
  frameStore,
}: FlatMapLayerProps) {
  const lineLength = useMemo(
    () =>
      layer.reveal === 'length'
        ? computePathLength(features[0]?.points ?? [])
        : 0,
    [features, layer],
  );
  // Rounded to whole points, because each change rasterizes the enclosing SVG view again.
  const revealedLength = useStore(frameStore, frame =>
    Math.max(1, Math.ceil(frame.progress * lineLength)),
  );
  const featureCount = useStore(frameStore, frame =>
    layer.reveal === 'features'
      ? countRevealedFeatures(source.features, frame.progress)
      : features.length,
  );
  const batches = useMemo(
    () => batchFeatures(features.slice(0, featureCount), layer),
    [features, featureCount, layer],
  );
  const trim = layer.reveal === 'length' && {
    strokeDasharray: [revealedLength, lineLength],
  };
  return batches.map(batch => (
    <Path
      key={batch.color + batch.opacity}
      testID={layer.id}
      d={batch.path}
      {...convertToPaint(layer, batch)}
      {...trim}
    />
  ));
}

/** Draws the layers of one source inside an `Svg`. */
export const FlatMapSource = memo(
  ({ source, projection, frameStore }: FlatMapSourceProps) => {
    const features = source.features.map(feature =>
      projectFeature(feature, projection),
    );
    return source.layers.map(layer => (
      <FlatMapLayer
        key={layer.id}
        source={source}
        layer={layer}
        features={features}
        frameStore={frameStore}
      />
    ));
  },
);
