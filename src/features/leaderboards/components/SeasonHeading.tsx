import { useTranslation } from 'react-i18next';
import { getSeasonBounds } from '../../../../common/seasons';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { formatRemainingTime } from '../../../shared/game/formatRemainingTime';
import { useSeasonCountdown } from '../../../shared/game/useSeasonCountdown';
import { useFormatters } from '../../../shared/hooks/useFormatters';

interface SeasonHeadingProps {
  seasonId: string;
}

/** Names the season and counts down to its end. */
export function SeasonHeading({ seasonId }: SeasonHeadingProps) {
  const { t } = useTranslation('leaderboards');
  const { formatMonth } = useFormatters();
  const remainingMs = useSeasonCountdown(
    new Date(getSeasonBounds(seasonId).endsAtMs).toISOString(),
  );
  return (
    <SectionHeading
      title={t('cities.season', { month: formatMonth(seasonId) })}
      detail={formatRemainingTime(remainingMs)}
    />
  );
}
