import { useTranslation } from 'react-i18next';
import { includesDay } from '../../../domain/periods/calendarPeriods';
import { HexBadge } from '../../../shared/components/HexBadge';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type {
  Period,
  VisitedTown,
} from '../../../shared/types/periodStatistics';

interface TownRowProps {
  town: VisitedTown;
  period: Period;
}

const TOWN_ICONS = {
  new: { name: 'flag-variant', color: 'success' },
  known: { name: 'home-city', color: 'accent' },
} as const;

/** Opens the drive of the first visit. A town is marked as new if that drive is in `period`. */
export function TownRow({ town, period }: TownRowProps) {
  const { t } = useTranslation('statistics');
  const navigation = useAppNavigation();
  const { formatDay } = useFormatters();
  const status =
    period.unit !== 'allTime' && includesDay(period, town.firstVisitDay)
      ? 'new'
      : 'known';
  const icon = TOWN_ICONS[status];

  return (
    <ListRow
      title={town.name}
      subtitle={t(`towns.${status}`, {
        day: formatDay(town.firstVisitDay, 'shortWithYear'),
      })}
      leading={
        <HexBadge size={40} color={icon.color}>
          <Icon {...icon} size={18} />
        </HexBadge>
      }
      onPress={() =>
        navigation.navigate('DriveDetail', { driveId: town.firstDriveId })
      }
    />
  );
}
