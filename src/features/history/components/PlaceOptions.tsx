import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HexBadge } from '../../../shared/components/HexBadge';
import { Icon } from '../../../shared/components/Icon';
import { RadioRow } from '../../../shared/components/RadioRow';
import { ReadErrorState } from '../../../shared/components/ReadErrorState';
import { RowsSkeleton } from '../../../shared/components/RowsSkeleton';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { ListedPlace } from '../../../shared/types/place';
import {
  formatRelativePosition,
  getPlaceIcon,
  getPlaceTitle,
} from '../../places';
import { useFilterPlaces } from '../hooks/historyQueries';

interface PlaceOptionsProps {
  value: string | undefined;
  onChange(placeId: string | undefined): void;
}

function OptionBadge({ place }: { place?: ListedPlace }) {
  const color = place?.name ? 'accent' : 'textMuted';
  return (
    <HexBadge size={40} color={color}>
      <Icon
        name={place ? getPlaceIcon(place) : 'earth'}
        size={18}
        color={color}
      />
    </HexBadge>
  );
}

/** The named places, and then the most visited others. */
export function PlaceOptions({ value, onChange }: PlaceOptionsProps) {
  const { t } = useTranslation(['search', 'places']);
  const { formatDistance } = useFormatters();
  const { data: places, isError, refetch } = useFilterPlaces();

  function describePlace(place: ListedPlace, topPlace: ListedPlace): string {
    const visits = t('places:visitCount', { count: place.visitCount });
    return place.name || place === topPlace
      ? visits
      : `${visits} · ${formatRelativePosition(place, topPlace, formatDistance)}`;
  }

  if (isError) {
    return <ReadErrorState isCompact onRetry={refetch} />;
  }
  if (!places) {
    return <RowsSkeleton />;
  }
  return (
    <View role="radiogroup" aria-label={t('place.title')}>
      <RadioRow
        leading={<OptionBadge />}
        title={t('place.any')}
        isSelected={!value}
        onPress={() => onChange(undefined)}
      />
      {places.map(place => (
        <RadioRow
          key={place.id}
          leading={<OptionBadge place={place} />}
          title={getPlaceTitle(place)}
          subtitle={describePlace(place, places[0]!)}
          isSelected={place.id === value}
          onPress={() => onChange(place.id)}
        />
      ))}
    </View>
  );
}
