import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Club } from '../../../../common/api';
import { ServerList } from '../../../shared/game/ServerList';
import { usePagedRows } from '../../../shared/game/usePagedRows';
import { getUserId } from '../../../shared/utils/drivers';
import { useDriverDetails } from '../../friends';
import {
  BoardFilters,
  DEFAULT_BOARD_SELECTION,
  EmptyBoardState,
  PinnedOwnRow,
  RankedDriverRow,
} from '../../leaderboards';
import { useClubLeaderboard } from '../hooks/clubQueries';

interface ClubLeaderboardProps {
  club: Club;
  header: ReactNode;
}

/** A member's row is pinned unless it is among this many first rows. */
const UNPINNED_ROW_COUNT = 5;

export function ClubLeaderboard({ club, header }: ClubLeaderboardProps) {
  const { t } = useTranslation('clubs');
  const { openDriver, driverSheet } = useDriverDetails();
  const [selection, setSelection] = useState(DEFAULT_BOARD_SELECTION);
  const { metric, period } = selection;
  const query = useClubLeaderboard(club.id, metric, period);
  const { rows, listProps } = usePagedRows(query, getUserId);
  const ownRow = query.data?.pages[0]?.ownRow;
  const isMember = club.viewerRole !== 'none';
  const isOwnRowNearTop = rows
    .slice(0, UNPINNED_ROW_COUNT)
    .some(row => row.userId === ownRow?.userId);
  const isOwnRowPinned = isMember && rows.length > 0 && !isOwnRowNearTop;

  return (
    <>
      <ServerList
        {...listProps}
        items={rows}
        renderItem={({ item }) => (
          <RankedDriverRow row={item} metric={metric} onPress={openDriver} />
        )}
        header={
          <>
            {header}
            <BoardFilters
              title={t('club.topDrivers')}
              value={selection}
              onChange={setSelection}
            />
          </>
        }
      >
        {rows.length === 0 && (
          <EmptyBoardState metric={metric} isEligible={isMember} />
        )}
      </ServerList>
      {ownRow && isOwnRowPinned && (
        <PinnedOwnRow row={ownRow} metric={metric} onPress={openDriver} />
      )}
      {driverSheet}
    </>
  );
}
