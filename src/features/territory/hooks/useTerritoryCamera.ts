import { useEffect, useRef, useState } from 'react';
import {
  WORLD_TARGET,
  type FitMode,
} from '../../../services/territory/cameraTargets';
import type { AppMapHandle } from '../../../shared/map/components/AppMap';
import type { MapViewport } from '../../../shared/types/map';
import { useDefaultTarget } from './cellQueries';

/**
 * Points a map at the latest drive, again after each new one, and holds the map's viewport. Mount the
 * map once `defaultTarget` is defined.
 */
export function useTerritoryCamera(fitMode: FitMode) {
  const mapRef = useRef<AppMapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const { data: target, isFetched } = useDefaultTarget(fitMode);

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
