import { useEffect, useRef, useState } from 'react';
import {
  WORLD_TARGET,
  type FitMode,
} from '../../../services/territory/cameraTargets';
import type { AppMapHandle } from '../../../shared/map/components/AppMap';
import type { CameraTarget, MapViewport } from '../../../shared/types/map';
import { useDefaultTarget } from './cellQueries';

/**
 * Points a map at the latest drive, again after each new one, and holds the map's viewport. Mount the
 * map once `defaultTarget` is defined. `fixedTarget` replaces the latest drive.
 */
export function useTerritoryCamera(
  fitMode: FitMode,
  fixedTarget: CameraTarget | null = null,
) {
  const mapRef = useRef<AppMapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const { data: driveTarget, isFetched } = useDefaultTarget(fitMode);
  const target = fixedTarget ?? driveTarget;

  useEffect(() => {
    if (target) {
      mapRef.current?.showTarget(target);
    }
  }, [target]);

  return {
    mapRef,
    viewport,
    setViewport,
    defaultTarget: target ?? (isFetched ? WORLD_TARGET : undefined),
  };
}
