import { useTranslation } from 'react-i18next';
import { DriverAvatar } from '../../../shared/game/DriverAvatar';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { DriverDetailsButton } from '../../friends';
import { useCellHolder } from '../hooks/seasonQueries';
import { useClaimTimeFormatter } from '../hooks/useClaimTimeFormatter';
import { OWNERSHIP_COLORS } from '../utils/cellStyles';
import { ServerErrorPanel } from './ErrorPanels';
import { MapPanel } from './MapPanel';
import { PanelField } from './PanelField';
import { PANEL_BADGE_SIZE, PanelHeading } from './PanelHeading';
import { CellSkeletonPanel } from './SkeletonPanels';
import { UnclaimedCellPanel } from './UnclaimedCellPanel';

interface SeasonCellPanelProps {
  cellId: string;
  onClose(): void;
}

/** Looks up who holds one cell in the current season. */
export function SeasonCellPanel({ cellId, onClose }: SeasonCellPanelProps) {
  const { t } = useTranslation('territory');
  const { formatMonthTitle } = useFormatters();
  const formatClaimTime = useClaimTimeFormatter();
  const { data, error } = useCellHolder(cellId);

  if (!data) {
    return error ? (
      <ServerErrorPanel error={error} onClose={onClose} />
    ) : (
      <CellSkeletonPanel />
    );
  }
  const [cell] = data.cells;
  if (!cell) {
    return (
      <UnclaimedCellPanel
        title={t('cell.unclaimed.title')}
        message={t('cell.unclaimed.message')}
        onClose={onClose}
      />
    );
  }

  const { holder, ownership, claimedAt, seasonId } = cell;
  const { userId, displayName, car } = holder;
  const color = OWNERSHIP_COLORS[ownership];
  // The server rounds the claim times of other drivers to the hour.
  const timeKey = ownership === 'own' ? 'cell.exactTime' : 'cell.roundedTime';
  return (
    <MapPanel
      footer={
        <>
          <PanelField
            label={t('cell.claimed')}
            value={t(timeKey, formatClaimTime(Date.parse(claimedAt)))}
          />
          <PanelField
            label={t('cell.season')}
            value={formatMonthTitle(seasonId)}
          />
        </>
      }
    >
      <PanelHeading
        badge={
          <DriverAvatar driver={holder} size={PANEL_BADGE_SIZE} color={color} />
        }
        label={t(`cell.heldBy.${ownership}`)}
        title={holder.isHidden ? t('cell.hiddenHolder') : displayName}
        action={
          userId !== null &&
          ownership !== 'own' && (
            <DriverDetailsButton driver={{ userId, displayName, car }} />
          )
        }
        onClose={onClose}
      />
    </MapPanel>
  );
}
