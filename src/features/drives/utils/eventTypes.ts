import type { IconName } from '../../../shared/components/Icon';
import type {
  DriveEventType,
  DriveStatistics,
} from '../../../shared/types/driveStatistics';

/** Each event type's icon and the statistic that counts it, in display order. */
export const EVENT_TYPES = {
  left_turn: { statistic: 'leftTurns', icon: 'arrow-left-top' },
  right_turn: { statistic: 'rightTurns', icon: 'arrow-right-top' },
  brake: { statistic: 'brakes', icon: 'car-brake-alert' },
  lane_change: { statistic: 'laneChanges', icon: 'swap-horizontal' },
  stop: { statistic: 'stops', icon: 'traffic-light-outline' },
} as const satisfies Record<
  DriveEventType,
  { statistic: keyof DriveStatistics; icon: IconName }
>;
