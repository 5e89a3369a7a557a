import type { TerritoryTab, useTerritoryMap } from '../hooks/useTerritoryMap';
import { AllTimePanel } from './AllTimePanel';
import { LocalCellPanel } from './LocalCellPanel';
import { LocalErrorPanel } from './ErrorPanels';
import { SeasonCellPanel } from './SeasonCellPanel';
import { SeasonPanel } from './SeasonPanel';

interface TerritoryPanelProps {
  tab: TerritoryTab;
  map: ReturnType<typeof useTerritoryMap>;
}

/** Shows the selected cell, or else the totals of `tab`. */
export function TerritoryPanel({
  tab,
  map: { hasLocalError, isAggregated, season, selection },
}: TerritoryPanelProps) {
  const { cellId, clearCell } = selection;
  if (tab === 'season') {
    return cellId ? (
      <SeasonCellPanel cellId={cellId} onClose={clearCell} />
    ) : (
      <SeasonPanel query={season.seasonQuery} isAggregated={isAggregated} />
    );
  }
  if (hasLocalError) {
    return <LocalErrorPanel />;
  }
  return cellId ? (
    <LocalCellPanel cellId={cellId} onClose={clearCell} />
  ) : (
    <AllTimePanel isAggregated={isAggregated} />
  );
}
