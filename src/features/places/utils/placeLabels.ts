import { t } from 'i18next';
import { computeBearingDeg, computeDistanceM } from '../../../../common/geo';
import { createNameKey } from '../../../../common/text';
import type { IconName } from '../../../shared/components/Icon';
import type { ColorName } from '../../../shared/constants/theme';
import type { Formatters } from '../../../shared/hooks/useFormatters';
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

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export function getPlaceTitle({
  name,
  townName,
}: Pick<Place, 'name' | 'townName'>): string {
  return (
    name ??
    (townName ? t('places:unnamedInTown', { townName }) : t('places:unnamed'))
  );
}

/** Returns a phrase such as "4.2 km NW of Home", which tells unnamed places in one town apart. */
export function formatRelativePosition(
  place: Place,
  topPlace: Place,
  formatDistance: Formatters['formatDistance'],
): string {
  const sectorIndex = Math.round(
    (computeBearingDeg(topPlace, place) / 360) * COMPASS_POINTS.length,
  );
  return t('places:list.relativePosition', {
    distance: formatDistance(computeDistanceM(topPlace, place)).text,
    direction: t(
      `places:compass.${COMPASS_POINTS[sectorIndex % COMPASS_POINTS.length]!}`,
    ),
    origin: topPlace.name ?? t('places:list.unnamedOrigin'),
  });
}

/** A place with a suggested name has that suggestion's icon. */
export function getPlaceIcon({ name }: Place): IconName {
  const nameKey = createNameKey(name ?? '');
  const suggestion = NAME_SUGGESTIONS.find(
    ({ key }) => createNameKey(t(`places:suggestions.${key}`)) === nameKey,
  );
  return suggestion?.icon ?? 'map-marker';
}
