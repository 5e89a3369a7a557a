import { t } from 'i18next';
import { createNameKey } from '../../../../common/text';
import type { IconName } from '../../../shared/components/Icon';
import type { ColorName } from '../../../shared/constants/theme';
import type { Place, ZoneSize } from '../../../shared/types/place';

export const NAME_SUGGESTIONS = [
  { key: 'home', icon: 'home' },
  { key: 'work', icon: 'briefcase' },
] as const;

export const ZONE_COLORS: Record<ZoneSize, ColorName> = {
  standard: 'success',
  wide: 'success',
  off: 'warning',
};

export function getPlaceTitle({
  name,
  townName,
}: Pick<Place, 'name' | 'townName'>): string {
  return (
    name ??
    (townName ? t('places:unnamedInTown', { townName }) : t('places:unnamed'))
  );
}

/** A place with a suggested name has that suggestion's icon. */
export function getPlaceIcon({ name }: Place): IconName {
  const nameKey = createNameKey(name ?? '');
  const suggestion = NAME_SUGGESTIONS.find(
    ({ key }) => createNameKey(t(`places:suggestions.${key}`)) === nameKey,
  );
  return suggestion?.icon ?? 'map-marker';
}
