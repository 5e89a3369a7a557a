import { useTranslation } from 'react-i18next';
import type { LeaderboardMetric } from '../../../../common/api';
import type { ButtonProps } from '../../../shared/components/Button';
import { MessageState } from '../../../shared/components/MessageState';

interface EmptyBoardStateProps {
  metric: LeaderboardMetric;
  /** False if the signed-in driver's drives do not count on this board. */
  isEligible?: boolean;
  action?: ButtonProps;
}

export function EmptyBoardState({
  metric,
  isEligible = true,
  action,
}: EmptyBoardStateProps) {
  const { t } = useTranslation('leaderboards');
  const driveHint = isEligible ? t('empty.message') : undefined;
  return (
    <MessageState
      isCompact
      icon="podium"
      title={t('empty.title')}
      message={metric === 'trophies' ? t('empty.trophiesMessage') : driveHint}
      action={action}
    />
  );
}
