import { useTranslation } from 'react-i18next';
import type { ClubStandingsScope, RouteResponse } from '../../../../common/api';
import { MessageState } from '../../../shared/components/MessageState';
import { Notice } from '../../../shared/components/Notice';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { formatCellCount } from '../../../shared/game/scores';
import { useInviteAction } from '../../../shared/game/useInviteAction';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { NoCityState, RivalryCard, SeasonHeading } from '../../leaderboards';

interface ClubStandingsSummaryProps {
  scope: ClubStandingsScope;
  firstPage: RouteResponse<'getClubStandings'>;
}

/** Everything above the list of clubs. */
export function ClubStandingsSummary({
  scope,
  firstPage: { seasonId, city, rows, ownRow, rivalRow },
}: ClubStandingsSummaryProps) {
  const { t } = useTranslation('clubs');
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const inviteAction = useInviteAction(ownRow ?? undefined);
  const findClubAction = {
    label: t('standings.findClub'),
    onPress: () => navigation.navigate('Clubs'),
  };
  const toCompetitor = (club: NonNullable<typeof ownRow>) => ({
    ...club,
    score: formatCellCount(formatters, club.cellCount),
  });

  if (scope === 'city' && !city) {
    return <NoCityState />;
  }
  if (rows.length === 0) {
    return (
      <MessageState
        icon="shield-star"
        color="clubCellColor"
        title={t('standings.empty.title')}
        message={
          ownRow
            ? t('standings.empty.memberMessage', { name: ownRow.name })
            : t('standings.empty.message')
        }
        action={ownRow ? inviteAction : findClubAction}
      />
    );
  }
  return (
    <>
      <SeasonHeading seasonId={seasonId} />
      {ownRow && rivalRow && (
        <RivalryCard
          own={toCompetitor(ownRow)}
          rival={toCompetitor(rivalRow)}
        />
      )}
      {!ownRow && (
        <Notice
          icon="shield-star"
          color="clubCellColor"
          title={t('gate.title')}
          message={t('gate.message')}
          action={findClubAction}
        />
      )}
      <SectionHeading
        title={
          city
            ? t('sections.ownCity', { city: city.name })
            : t('sections.allCities')
        }
        detail={t('standings.cellsHeld')}
      />
    </>
  );
}
