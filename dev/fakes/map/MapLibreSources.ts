import type { FeatureCollection } from 'geojson';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import type { Coordinate } from '../../../common/geo';
import { findUpperLayerId } from '../../../src/shared/map/utils/baseMapStyle';
import { buildMarkerSource } from '../../../src/shared/map/utils/pointSources';
import { findRevealThreshold } from '../../../src/shared/map/utils/reveal';
import { buildRevealFilter } from '../../../src/shared/map/utils/styleExpressions';
import type { MapSource } from '../../../src/shared/types/map';
import {
  buildTrimGradient,
  convertToLayerSpecification,
} from './mapLibreLayers';

function convertToCollection({ features }: MapSource): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

/** Synchronizes the app's sources, progress and marker with a map whose style has loaded. */
export class MapLibreSources {
  private sources: readonly MapSource[] = [];
  private progress = 0;

  constructor(private readonly map: MapLibreMap) {
    this.addSource(buildMarkerSource(null));
    this.addLayers(buildMarkerSource(null));
  }

  setSources(sources: readonly MapSource[]): void {
    const previousSources = this.sources;
    const isUnchanged =
      sources.length === previousSources.length &&
      sources.every((source, index) => source === previousSources[index]);
    if (isUnchanged) {
      return;
    }
    for (const previous of previousSources) {
      previous.layers.forEach(layer => this.map.removeLayer(layer.id));
      if (!sources.some(source => source.id === previous.id)) {
        this.map.removeSource(previous.id);
      }
    }
    for (const [index, source] of sources.entries()) {
      if (!this.map.getSource(source.id)) {
        this.addSource(source);
      } else if (!previousSources.includes(source)) {
        this.updateSource(source);
      }
      this.addLayers(source, findUpperLayerId(sources, index));
    }
    this.sources = sources;
    this.setProgress(this.progress);
  }

  setProgress(progress: number): void {
    this.progress = progress;
    for (const { features, layers } of this.sources) {
      for (const layer of layers) {
        if (layer.reveal === 'features') {
          const threshold = findRevealThreshold(features, progress);
          this.map.setFilter(layer.id, buildRevealFilter(threshold));
        } else if (layer.reveal === 'length') {
          const gradient = buildTrimGradient(layer, progress);
          this.map.setPaintProperty(layer.id, 'line-gradient', gradient);
        }
      }
    }
  }

  setMarker(coordinate: Coordinate | null): void {
    this.updateSource(buildMarkerSource(coordinate));
  }

  private addSource(source: MapSource): void {
    this.map.addSource(source.id, {
      type: 'geojson',
      data: convertToCollection(source),
      lineMetrics: source.layers.some(layer => layer.reveal === 'length'),
    });
  }

  private updateSource(source: MapSource): void {
    this.map
      .getSource<GeoJSONSource>(source.id)
      ?.setData(convertToCollection(source));
  }

  private addLayers(source: MapSource, upperLayerId?: string): void {
    for (const layer of source.layers) {
      this.map.addLayer(
        convertToLayerSpecification(layer, source.id),
        upperLayerId,
      );
    }
  }
}
