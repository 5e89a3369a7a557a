import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  CLUB_STANDINGS_SCOPES,
  type ClubStanding,
  type ClubStandingsScope,
} from '../../../../common/api';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { sizes, spacing } from '../../../shared/constants/theme';
import { GameScreen } from '../../../shared/game/GameScreen';
import { ServerList } from '../../../shared/game/ServerList';
import { usePagedRows } from '../../../shared/game/usePagedRows';
import { useProfile } from '../../../shared/hooks/useSession';
import type { ScreenProps } from '../../../shared/types/navigation';
import { StandingsSkeleton } from '../../leaderboards';
import { ClubRow } from '../components/ClubRow';
import { ClubStandingsSummary } from '../components/ClubStandingsSummary';
import { useClubStandings } from '../hooks/clubQueries';

function getClubId(standing: ClubStanding): string {
  return standing.id;
}

export function ClubStandingsScreen({
  navigation,
}: ScreenProps<'ClubStandings'>) {
  const { t } = useTranslation(['clubs', 'leaderboards']);
  const defaultScope = useProfile()?.city ? 'city' : 'world';
  const [selectedScope, setSelectedScope] = useState<ClubStandingsScope>();
  const scope = selectedScope ?? defaultScope;
  const query = useClubStandings(scope);
  const { rows, listProps } = usePagedRows(query, getClubId);
  const firstPage = query.data?.pages[0];
  const openClub = useCallback(
    (clubId: string) => navigation.navigate('Club', { clubId }),
    [navigation],
  );

  return (
    <GameScreen
      title={t('leaderboards:clubStandings')}
      isScrollable={false}
      gate={{
        icon: 'shield-star',
        title: t('gate.title'),
        message: t('gate.message'),
      }}
    >
      <SegmentedControl<ClubStandingsScope>
        options={CLUB_STANDINGS_SCOPES.map(value => ({
          value,
          label: t(`leaderboards:scopes.${value}`),
        }))}
        value={scope}
        onChange={setSelectedScope}
        accessibilityLabel={t('standings.scope')}
        style={styles.scopes}
      />
      <ServerList
        key={scope}
        {...listProps}
        items={rows}
        renderItem={({ item }) => (
          <ClubRow
            club={item}
            isOwn={item.id === firstPage?.ownRow?.id}
            onPress={openClub}
          />
        )}
        skeleton={<StandingsSkeleton />}
      >
        {firstPage && (
          <ClubStandingsSummary scope={scope} firstPage={firstPage} />
        )}
      </ServerList>
    </GameScreen>
  );
}

const styles = StyleSheet.create({
  scopes: { marginHorizontal: sizes.screenMargin, marginVertical: spacing.xs },
});
