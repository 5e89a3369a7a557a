import { useTranslation } from 'react-i18next';
import type { CityStanding, RouteResponse } from '../../../../common/api';
import { MessageState } from '../../../shared/components/MessageState';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { findRivalCity } from '../utils/findRivalCity';
import { CityRivalryCard } from './CityRivalryCard';
import { NoCityState } from './NoCityState';
import { SeasonHeading } from './SeasonHeading';

interface CityStandingsSummaryProps extends Pick<
  RouteResponse<'getCityStandings'>,
  'seasonId' | 'ownRow'
> {
  /** The rows of all loaded pages. */
  rows: readonly CityStanding[];
}

/** Everything above the list of cities. */
export function CityStandingsSummary({
  seasonId,
  ownRow,
  rows,
}: CityStandingsSummaryProps) {
  const { t } = useTranslation('leaderboards');
  const rival = ownRow && findRivalCity(rows, ownRow.city.id);

  return (
    <>
      <SeasonHeading seasonId={seasonId} />
      {rows.length === 0 ? (
        <MessageState
          icon="city-variant"
          title={t('cities.empty.title')}
          message={t('cities.empty.message')}
        />
      ) : (
        <>
          {!ownRow && <NoCityState />}
          {rival && <CityRivalryCard own={ownRow} rival={rival} />}
          <SectionHeading
            title={t('cities.allCities')}
            detail={t('metrics.area')}
          />
        </>
      )}
    </>
  );
}
