import { HexBadge } from '../../../shared/components/HexBadge';
import { Icon } from '../../../shared/components/Icon';
import type { Place } from '../../../shared/types/place';
import { getEffectiveZoneSize } from '../../../domain/places/privacyZones';
import { useSettings } from '../../../shared/hooks/useSettings';
import { getPlaceIcon, ZONE_COLORS } from '../utils/placeLabels';

interface PlaceBadgeProps {
  place: Place;
  size?: number;
}

export function PlaceBadge({ place, size = 40 }: PlaceBadgeProps) {
  const color = useSettings(
    settings => ZONE_COLORS[getEffectiveZoneSize(place, settings)],
  );
  return (
    <HexBadge size={size} color={color}>
      <Icon name={getPlaceIcon(place)} size={size / 2 - 2} color={color} />
    </HexBadge>
  );
}
