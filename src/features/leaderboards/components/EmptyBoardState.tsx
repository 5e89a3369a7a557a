import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { LeaderboardMetric } from '../../../../common/api';
import type { ButtonProps } from '../../../shared/components/Button';
import { MessageState } from '../../../shared/components/MessageState';
import { Notice } from '../../../shared/components/Notice';

interface EmptyBoardStateProps {
  metric: LeaderboardMetric;
  /** False if the signed-in driver's drives do not count on this board. */
  isEligible?: boolean;
  action?: ButtonProps;
}

/** On a shorter screen, the illustration would push the hint and the action out of view. */
const MIN_ILLUSTRATED_SCREEN_HEIGHT = 760;

export function EmptyBoardState({
  metric,
  isEligible = true,
  action,
}: EmptyBoardStateProps) {
  const { t } = useTranslation('leaderboards');
  const screenHeight = useSafeAreaFrame().height;
  const hint = t(
    metric === 'trophies' ? 'empty.trophiesMessage' : 'empty.message',
  );
  const content = { icon: 'podium', title: t('empty.title'), action } as const;

  return isEligible && screenHeight < MIN_ILLUSTRATED_SCREEN_HEIGHT ? (
    <Notice {...content} color="accent" message={hint} />
  ) : (
    <MessageState
      {...content}
      isCompact
      message={isEligible ? hint : undefined}
    />
  );
}
