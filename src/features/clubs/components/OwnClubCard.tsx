import type { ClubSummary } from '../../../../common/api';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { ClubIdentityCard } from './ClubIdentityCard';
import { ClubTotals } from './ClubTotals';

interface OwnClubCardProps {
  club: ClubSummary;
}

export function OwnClubCard({ club }: OwnClubCardProps) {
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Club', { clubId: club.id })}>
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
