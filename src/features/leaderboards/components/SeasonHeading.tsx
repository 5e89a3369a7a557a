import { useTranslation } from 'react-i18next';
import { getSeasonBounds } from '../../../../common/seasons';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { SectionHeading } from '../../game/components/SectionHeading';
import { useSeasonCountdown } from '../../territory/hooks/useSeasonCountdown';
import { formatRemainingTime } from '../../territory/utils/formatRemainingTime';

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
