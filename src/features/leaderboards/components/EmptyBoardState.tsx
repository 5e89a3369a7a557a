import { useTranslation } from 'react-i18next';
import type { LeaderboardMetric } from '../../../../common/api';
import type { ButtonProps } from '../../../shared/components/Button';
import { MessageState } from '../../../shared/components/MessageState';

interface EmptyBoardStateProps {
  metric: LeaderboardMetric;
  /** False if the signed-in driver's drives do not count on this board. */
  isEligible?: boolean;
  /** Replaces the hint on how to be ranked. */
  action?: ButtonProps;
}

export function EmptyBoardState({
  metric,
  isEligible = true,
  action,
}: EmptyBoardStateProps) {
  const { t } = useTranslation('leaderboards');
  const hint = t(
    metric === 'trophies' ? 'empty.trophiesMessage' : 'empty.message',
  );
  return (
    <MessageState
      isCompact
      icon="podium"
      title={t('empty.title')}
      message={isEligible && !action ? hint : undefined}
      action={action}
    />
  );
}
