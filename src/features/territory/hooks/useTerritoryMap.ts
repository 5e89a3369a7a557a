import { useEffect, useMemo, useState } from 'react';
import { CELL_RESOLUTION } from '../../../../common/cells';
import type { Coordinate } from '../../../../common/geo';
import { computeCellBounds } from '../../../domain/geometry/cellBounds';
import {
  createCellTarget,
  DISTRICT_ZOOM,
} from '../../../services/territory/cameraTargets';
import { useIsScreenVisible } from '../../../shared/hooks/useIsScreenVisible';
import type { RootStackParamList } from '../../../shared/types/navigation';
import { findPressedCell } from '../utils/findPressedCell';
import { useLocalSource } from './cellQueries';
import { useSeason, useSeasonTerritory } from './seasonQueries';
import { useCellSelection } from './useCellSelection';
import { useSeasonChanges } from './seenSeasonQueries';
import { useTerritoryCamera } from './useTerritoryCamera';

export type TerritoryTab = NonNullable<RootStackParamList['Territory']>['tab'];

/** Returns the target of the losses that were unseen on mount, and marks the shown season as seen. */
function useLossTarget(isSeasonTab: boolean) {
  const isShown = useIsScreenVisible() && isSeasonTab;
  const { changes, markSeasonSeen } = useSeasonChanges(
    useSeason({ enabled: isSeasonTab }).data,
  );
  const [target] = useState(() =>
    isSeasonTab && changes ? createCellTarget(changes.lostCellIds) : null,
  );

  useEffect(() => {
    if (isShown) {
      markSeasonSeen();
    }
  }, [isShown, markSeasonSeen]);

  return target;
}

/** Loads the cells of `tab` for the one map that both tabs share, and handles taps on it. */
export function useTerritoryMap(tab: TerritoryTab) {
  const { mapRef, defaultTarget, viewport, setViewport } = useTerritoryCamera(
    'cells',
    useLossTarget(tab === 'season'),
  );
  const localQuery = useLocalSource(tab === 'allTime' ? viewport : null);
  const season = useSeasonTerritory(tab === 'season' ? viewport : null);
  const selection = useCellSelection();
  const source = tab === 'season' ? season.source : localQuery.data;
  const lostCellSource =
    tab === 'season' ? season.source?.lostCellSource : undefined;
  const sources = useMemo(
    () =>
      [source, lostCellSource, selection.source].filter(
        entry => entry !== undefined,
      ),
    [lostCellSource, selection.source, source],
  );
  const isAggregated =
    source !== undefined && source.cellResolution < CELL_RESOLUTION;

  /** Selects a single cell, or zooms in on a parent cell. */
  function handlePress(coordinate: Coordinate) {
    if (!source || !viewport) {
      return;
    }
    const cellId = findPressedCell(source, coordinate, viewport);
    if (!isAggregated) {
      selection.toggleCell(cellId);
      return;
    }
    selection.clearCell();
    if (source.indexByCellId.has(cellId)) {
      mapRef.current?.showTarget({
        bounds: computeCellBounds([cellId])!,
        maxZoom: Math.max(DISTRICT_ZOOM, viewport.zoom + 1),
      });
    }
  }

  return {
    mapRef,
    defaultTarget,
    sources,
    isAggregated,
    hasLocalError: localQuery.isError,
    season,
    selection,
    setViewport,
    handlePress,
  };
}
