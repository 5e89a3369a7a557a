import { resolveDrivePlaces } from '../../../database/placeAssignment';
import {
  isOutsideZones,
  listPrivacyZones,
} from '../../../domain/places/privacyZones';
import type { CoreServices } from '../../../services/appServices';
import { useServices } from '../../../shared/hooks/useServices';
import type { DriveRoute } from '../../../shared/types/drive';
import { useDriveContent } from '../../drives';
import { buildCardRoute, type CardRoute } from '../utils/buildCardRoute';

export interface DriveCard {
  route: CardRoute;
  /** True if no zone covers the drive's start place or its end place. */
  hasUnprotectedPlace: boolean;
}

/** Returns null if the drive was deleted. */
export async function readDriveCard(
  { database, settingsStore }: Pick<CoreServices, 'database' | 'settingsStore'>,
  driveId: string,
  route: DriveRoute,
): Promise<DriveCard | null> {
  const places = await resolveDrivePlaces(database, driveId);
  if (!places) {
    return null;
  }
  const zones = listPrivacyZones(places, settingsStore.getState());
  return {
    route: await buildCardRoute(route, zones),
    hasUnprotectedPlace: places.some(place => isOutsideZones(place, zones)),
  };
}

/** Reads the zones each time that the share screen opens. */
export function useDriveCard(driveId: string) {
  const services = useServices();
  const { content, ...state } = useDriveContent(driveId, 'card', route =>
    readDriveCard(services, driveId, route),
  );
  return { ...state, card: content };
}
