import type { Place, ZoneSize } from '../../shared/types/place';

type PlaceSettings = Pick<Place, 'name' | 'zoneSize'>;

const PRIVACY_RANKS: Record<ZoneSize, number> = {
  off: 0,
  standard: 1,
  wide: 2,
};

/** Keeps the stored name, if there is one, and the more private zone size. */
export function mergePlaceSettings(
  stored: PlaceSettings,
  imported: PlaceSettings,
): PlaceSettings {
  const isImportedMorePrivate =
    PRIVACY_RANKS[imported.zoneSize] > PRIVACY_RANKS[stored.zoneSize];
  return {
    name: stored.name ?? imported.name,
    zoneSize: isImportedMorePrivate ? imported.zoneSize : stored.zoneSize,
  };
}
