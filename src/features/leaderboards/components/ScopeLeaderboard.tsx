import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LeaderboardScope } from '../../../../common/api';
import { Button, type ButtonProps } from '../../../shared/components/Button';
import { spacing } from '../../../shared/constants/theme';
import { PODIUM_SIZE } from '../../../shared/game/scores';
import { ServerList } from '../../../shared/game/ServerList';
import { usePagedRows } from '../../../shared/game/usePagedRows';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useProfile } from '../../../shared/hooks/useSession';
import { getUserId } from '../../../shared/utils/drivers';
import { useDriverDetails } from '../../friends';
import { useLeaderboard } from '../hooks/leaderboardQueries';
import { BoardFilters, type BoardSelection } from './BoardFilters';
import { EmptyBoardState } from './EmptyBoardState';
import { NoCityState } from './NoCityState';
import { PinnedOwnRow } from './PinnedOwnRow';
import { Podium, PodiumSkeleton } from './Podium';
import { RankedDriverRow } from './RankedDriverRow';

interface ScopeLeaderboardProps {
  scope: LeaderboardScope;
  selection: BoardSelection;
  onSelectionChange(selection: BoardSelection): void;
}

export function ScopeLeaderboard({
  scope,
  selection,
  onSelectionChange,
}: ScopeLeaderboardProps) {
  const { t } = useTranslation('leaderboards');
  const navigation = useAppNavigation();
  const homeCity = useProfile()?.city;
  const { openDriver, driverSheet } = useDriverDetails();
  const { metric, period } = selection;
  const query = useLeaderboard(scope, metric, period);
  const { rows, listProps } = usePagedRows(query, getUserId);
  const firstPage = query.data?.pages[0];
  const scopeName =
    firstPage?.scopeName ?? (scope === 'city' ? homeCity?.name : undefined);
  const isCityMissing = (scope === 'city' || scope === 'country') && !scopeName;
  const rowProps = { metric, onPress: openDriver };
  const findFriendsAction: ButtonProps | undefined =
    scope === 'friends' && rows.length <= PODIUM_SIZE
      ? {
          label: t('findFriends'),
          icon: 'account-plus',
          variant: 'secondary',
          onPress: () => navigation.navigate('Friends'),
        }
      : undefined;

  function renderTopRanks() {
    if (rows.length > 0) {
      return (
        <>
          <Podium rows={rows} {...rowProps} />
          {findFriendsAction && (
            <Button {...findFriendsAction} style={styles.button} />
          )}
        </>
      );
    }
    return isCityMissing ? (
      <NoCityState />
    ) : (
      <EmptyBoardState metric={metric} action={findFriendsAction} />
    );
  }

  return (
    <>
      <ServerList
        {...listProps}
        items={rows.slice(PODIUM_SIZE)}
        renderItem={({ item }) => <RankedDriverRow row={item} {...rowProps} />}
        header={
          <BoardFilters
            title={scopeName ?? t(`scopeTitles.${scope}`)}
            value={selection}
            onChange={onSelectionChange}
          />
        }
        skeleton={<PodiumSkeleton />}
        paddingBottom={spacing.xl}
      >
        {renderTopRanks()}
      </ServerList>
      {firstPage && !isCityMissing && (
        <PinnedOwnRow row={firstPage.ownRow} {...rowProps} />
      )}
      {driverSheet}
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.sm } });
