import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LeaderboardScope } from '../../../../common/api';
import { Button } from '../../../shared/components/Button';
import { spacing } from '../../../shared/constants/theme';
import { PODIUM_SIZE } from '../../../shared/game/scores';
import { ServerList } from '../../../shared/game/ServerList';
import { useInviteAction } from '../../../shared/game/useInviteAction';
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

/** The ways to bring more drivers onto a board. */
function SmallBoardActions({ scope }: Pick<ScopeLeaderboardProps, 'scope'>) {
  const { t } = useTranslation('leaderboards');
  const navigation = useAppNavigation();
  const inviteAction = useInviteAction();
  const buttonProps = {
    isCompact: true,
    variant: 'secondary',
    style: styles.button,
  } as const;
  return (
    <View style={styles.actions}>
      <Button {...buttonProps} {...inviteAction} />
      {scope === 'friends' && (
        <Button
          {...buttonProps}
          icon="magnify"
          label={t('findFriends')}
          onPress={() => navigation.navigate('Friends')}
        />
      )}
    </View>
  );
}

export function ScopeLeaderboard({
  scope,
  selection,
  onSelectionChange,
}: ScopeLeaderboardProps) {
  const { t } = useTranslation('leaderboards');
  const inviteAction = useInviteAction();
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

  function renderTopRanks() {
    if (rows.length > 0) {
      return (
        <>
          <Podium rows={rows} {...rowProps} />
          {rows.length <= PODIUM_SIZE && <SmallBoardActions scope={scope} />}
        </>
      );
    }
    return isCityMissing ? (
      <NoCityState />
    ) : (
      <EmptyBoardState metric={metric} action={inviteAction} />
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

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  button: { flexGrow: 1 },
});
