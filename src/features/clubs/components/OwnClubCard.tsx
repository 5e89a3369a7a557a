import type { ClubSummary } from '../../../../common/api';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { ClubIdentityCard } from './ClubIdentityCard';
import { ClubTotals } from './ClubTotals';

interface OwnClubCardProps {
  club: ClubSummary;
  onPress(clubId: string): void;
}

export function OwnClubCard({ club, onPress }: OwnClubCardProps) {
  return (
    <Touchable onPress={() => onPress(club.id)}>
      <ClubIdentityCard
        isOwn
        name={club.name}
        caption={club.city.name}
        trailing={<Icon name="chevron-right" color="textMuted" />}
      >
        <ClubTotals club={club} />
      </ClubIdentityCard>
    </Touchable>
  );
}
