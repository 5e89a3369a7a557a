import { t } from 'i18next';
import { createSearchKey } from '../../../../common/text';
import { MINUTE_MS } from '../../../../common/units';
import { listEntryDrives } from '../../../domain/trips/historyEntries';
import type { DriveEntry, HistoryEntry } from '../../../shared/types/history';
import { sumNumbers } from '../../../shared/utils/numbers';

export type NamedLeg = Pick<DriveEntry, 'startName' | 'endName' | 'distanceM'>;

function areDistinctNames(
  first: string | null,
  second: string | null,
): boolean {
  return (
    first !== null &&
    second !== null &&
    createSearchKey(first) !== createSearchKey(second)
  );
}

/** Returns the name of the stop nearest to half of the distance, among those unlike the start's. */
function findTurningPointName(legs: readonly NamedLeg[]): string | null {
  const { startName } = legs[0]!;
  let offsetM = -sumNumbers(legs.map(leg => leg.distanceM)) / 2;
  const [turningPoint] = legs
    .map(leg => {
      offsetM += leg.distanceM;
      return { name: leg.endName, deviationM: Math.abs(offsetM) };
    })
    .filter(stop => areDistinctNames(stop.name, startName))
    .sort((a, b) => a.deviationM - b.deviationM);
  return turningPoint?.name ?? null;
}

/** Returns a title such as "Home → Work" or "Rocha and back", or null if the names give none. */
export function formatRouteTitle(legs: readonly NamedLeg[]): string | null {
  const { startName } = legs[0]!;
  const { endName } = legs.at(-1)!;
  if (areDistinctNames(startName, endName)) {
    return `${startName} → ${endName}`;
  }
  const name = endName && findTurningPointName(legs);
  return name && t('drives:roundTripTitle', { name });
}

function getPartOfDay({ startedAtMs, utcOffsetMinutes }: HistoryEntry) {
  const hour = new Date(
    startedAtMs + utcOffsetMinutes * MINUTE_MS,
  ).getUTCHours();
  if (hour < 5 || hour >= 21) {
    return 'night';
  }
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

/** Returns the user's name for the entry, else its ends, else a title from its local start time. */
export function getEntryTitle(entry: HistoryEntry): string {
  const group = entry.type === 'trip' ? 'defaultTripName' : 'defaultName';
  return (
    entry.name ??
    formatRouteTitle(listEntryDrives(entry)) ??
    t(`drives:${group}.${getPartOfDay(entry)}`)
  );
}
