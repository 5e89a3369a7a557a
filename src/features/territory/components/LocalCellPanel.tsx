import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useLocalCell } from '../hooks/cellQueries';
import { useClaimTimeFormatter } from '../hooks/useClaimTimeFormatter';
import { LocalErrorPanel } from './ErrorPanels';
import { MapPanel } from './MapPanel';
import { PanelField } from './PanelField';
import { PanelBadge, PanelHeading } from './PanelHeading';
import { CellSkeletonPanel } from './SkeletonPanels';
import { UnclaimedCellPanel } from './UnclaimedCellPanel';

interface LocalCellPanelProps {
  cellId: string;
  onClose(): void;
}

/** Shows the driver's own history of one cell. */
export function LocalCellPanel({ cellId, onClose }: LocalCellPanelProps) {
  const { t } = useTranslation('territory');
  const { formatMonthTitle } = useFormatters();
  const formatClaimTime = useClaimTimeFormatter();
  const { data: cell, isError } = useLocalCell(cellId);

  if (isError) {
    return <LocalErrorPanel onClose={onClose} />;
  }
  if (cell === undefined) {
    return <CellSkeletonPanel />;
  }
  if (cell === null) {
    return (
      <UnclaimedCellPanel
        title={t('cell.unexplored.title')}
        message={t('cell.unexplored.message')}
        onClose={onClose}
      />
    );
  }
  return (
    <MapPanel
      footer={
        <>
          <PanelField
            label={t('cell.firstHeld')}
            value={formatClaimTime(cell.firstHeldAtMs).day}
          />
          <PanelField
            label={t(cell.seasonId ? 'cell.lastClaimed' : 'cell.lastDriven')}
            value={t('cell.exactTime', formatClaimTime(cell.lastClaimedAtMs))}
          />
          {cell.seasonId && (
            <PanelField
              label={t('cell.season')}
              value={formatMonthTitle(cell.seasonId)}
            />
          )}
        </>
      }
    >
      <PanelHeading
        badge={<PanelBadge icon="steering" color="ownCellColor" />}
        label={t('cell.explored')}
        title={
          cell.driveCount > 0
            ? t('cell.driveCount', { count: cell.driveCount })
            : t('cell.restored')
        }
        onClose={onClose}
      />
    </MapPanel>
  );
}
