import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CELL_RESOLUTION } from '../../../../common/cells';
import { createProjection, type Size } from '../../../domain/geometry/camera';
import { mapColors } from '../../constants/theme';
import type { MapCamera, MapSource } from '../../types/map';
import { buildGridPaths, selectGridResolution } from '../utils/cellGrid';
import type { FrameStore } from '../utils/frameStore';
import { FlatMapSource } from './FlatMapSource';

interface FlatMapDrawingProps {
  sources: readonly MapSource[];
  camera: MapCamera;
  size: Size;
  frameStore: FrameStore;
}

function countStaticSources(sources: readonly MapSource[]): number {
  const index = sources.findIndex(({ layers }) =>
    layers.some(layer => layer.reveal),
  );
  return index === -1 ? sources.length : index;
}

/**
 * Draws the cell grid and the sources. An SVG view is rasterized as a whole, so the first animated
 * source and those above it get a second one.
 */
export const FlatMapDrawing = memo(
  ({ sources, camera, size, frameStore }: FlatMapDrawingProps) => {
    const projection = useMemo(
      () => createProjection(camera, size),
      [camera, size],
    );
    const cellSource = sources.find(
      source => source.cellResolution !== undefined,
    );
    const resolution = selectGridResolution(
      camera,
      cellSource?.cellResolution ?? CELL_RESOLUTION,
    );
    const grid = useMemo(
      () =>
        buildGridPaths(camera, size, resolution).map((path, rowIndex) => (
          <Path
            key={rowIndex}
            d={path}
            fill="none"
            stroke={mapColors.minorRoad}
          />
        )),
      [camera, size, resolution],
    );
    const elements = sources.map(source => (
      <FlatMapSource
        key={source.id}
        source={source}
        projection={projection}
        frameStore={frameStore}
      />
    ));
    const staticCount = countStaticSources(sources);

    return (
      <>
        <Svg {...size} style={StyleSheet.absoluteFill}>
          {grid}
          {elements.slice(0, staticCount)}
        </Svg>
        {staticCount < sources.length && (
          <Svg {...size} style={StyleSheet.absoluteFill}>
            {elements.slice(staticCount)}
          </Svg>
        )}
      </>
    );
  },
);
