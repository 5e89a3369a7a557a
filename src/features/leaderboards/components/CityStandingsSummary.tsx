import { useTranslation } from 'react-i18next';
import type { CityStanding, RouteResponse } from '../../../../common/api';
import { MessageState } from '../../../shared/components/MessageState';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { useInviteAction } from '../../../shared/game/useInviteAction';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { NoCityState } from './NoCityState';
import { RivalryCard } from './RivalryCard';
import { SeasonHeading } from './SeasonHeading';

interface CityStandingsSummaryProps extends Pick<
  RouteResponse<'getCityStandings'>,
  'seasonId' | 'ownRow' | 'rivalRow'
> {
  /** The rows of all loaded pages. */
  rows: readonly CityStanding[];
}

/** Everything above the list of cities. */
export function CityStandingsSummary({
  seasonId,
  ownRow,
  rivalRow,
  rows,
}: CityStandingsSummaryProps) {
  const { t } = useTranslation('leaderboards');
  const { formatArea } = useFormatters();
  const inviteAction = useInviteAction();
  const toCompetitor = (standing: NonNullable<typeof ownRow>) => ({
    ...standing,
    name: standing.city.name,
    score: formatArea(standing.areaM2),
  });

  return (
    <>
      <SeasonHeading seasonId={seasonId} />
      {rows.length === 0 ? (
        <MessageState
          icon="city-variant"
          title={t('cities.empty.title')}
          message={t('cities.empty.message')}
          action={inviteAction}
        />
      ) : (
        <>
          {!ownRow && <NoCityState />}
          {ownRow && rivalRow && (
            <RivalryCard
              own={toCompetitor(ownRow)}
              rival={toCompetitor(rivalRow)}
            />
          )}
          <SectionHeading
            title={t('cities.allCities')}
            detail={t('metrics.area')}
          />
        </>
      )}
    </>
  );
}
