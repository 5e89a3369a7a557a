import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../shared/hooks/useServices';
import type { MapViewport } from '../../../shared/types/map';
import { LOCAL_QUERY_KEY } from '../../../shared/utils/queryClient';
import { useProfile } from '../../account/hooks/useSession';
import type { AppMapHandle } from '../../maps/components/AppMap';
import {
  readDefaultTarget,
  WORLD_TARGET,
  type FitMode,
} from '../services/cameraTargets';

/**
 * Points a map at the latest drive, again after each new one, and holds the map's viewport. Mount the
 * map once `defaultTarget` is defined.
 */
export function useTerritoryCamera(fitMode: FitMode) {
  const { database } = useServices();
  const mapRef = useRef<AppMapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const homeCityId = useProfile()?.cityId ?? null;
  const { data: target, isFetched } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'territoryTarget', fitMode, homeCityId],
    queryFn: () => readDefaultTarget(database, fitMode, homeCityId),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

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
