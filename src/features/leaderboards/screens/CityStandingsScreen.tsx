import { useTranslation } from 'react-i18next';
import type { CityStanding } from '../../../../common/api';
import { GameScreen } from '../../../shared/game/GameScreen';
import { ServerList } from '../../../shared/game/ServerList';
import { usePagedRows } from '../../../shared/game/usePagedRows';
import { CityStandingRow } from '../components/CityStandingRow';
import { CityStandingsSummary } from '../components/CityStandingsSummary';
import { StandingsSkeleton } from '../components/RivalryCard';
import { useCityStandings } from '../hooks/leaderboardQueries';

function getCityId(standing: CityStanding): string {
  return standing.city.id;
}

export function CityStandingsScreen() {
  const { t } = useTranslation('leaderboards');
  const query = useCityStandings();
  const { rows, listProps } = usePagedRows(query, getCityId);
  const firstPage = query.data?.pages[0];
  const maxCellCount = rows[0]?.cellCount ?? 0;

  return (
    <GameScreen
      title={t('cities.title')}
      isScrollable={false}
      gate={{
        icon: 'city-variant',
        title: t('cities.gate.title'),
        message: t('cities.gate.message'),
      }}
    >
      <ServerList
        {...listProps}
        items={rows}
        renderItem={({ item }) => (
          <CityStandingRow
            standing={item}
            maxCellCount={maxCellCount}
            isOwn={item.city.id === firstPage?.ownRow?.city.id}
          />
        )}
        skeleton={<StandingsSkeleton />}
      >
        {firstPage && <CityStandingsSummary {...firstPage} rows={rows} />}
      </ServerList>
    </GameScreen>
  );
}
