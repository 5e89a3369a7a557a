import {
  HIDDEN_DRIVER_NAME,
  type Account,
  type ClubSummary,
  type Driver,
  type ListedDriver,
  type Profile,
  type Trophy,
} from '../../../common/api';
import { computeAreaM2 } from '../../../common/cells';
import { findCarModel } from '../catalog/carCatalog';
import { findCitySummary, requireCitySummary } from '../catalog/cityCatalog';
import type { ProfileRow, TrophyRow } from '../database/schema';
import type { ClubWithTotals } from '../repositories/clubRepository';
import type { Session } from '../repositories/sessionRepository';

export function toDriver(
  row: Pick<ProfileRow, 'userId' | 'displayName' | 'carModelId'>,
): Driver {
  return {
    userId: row.userId,
    displayName: row.displayName,
    car: findCarModel(row.carModelId),
  };
}

export function toHiddenDriver(userId: string): ListedDriver {
  return { userId, displayName: HIDDEN_DRIVER_NAME, car: null, isHidden: true };
}

/** `items` start at `offset`. More than `pageSize` of them mean that another page exists. */
export function toPage<Item>(items: Item[], offset: number, pageSize: number) {
  return {
    rows: items.slice(0, pageSize),
    nextOffset: items.length > pageSize ? offset + pageSize : null,
  };
}

export async function toProfile(row: ProfileRow): Promise<Profile> {
  return {
    ...toDriver(row),
    cityId: row.cityId,
    city: await findCitySummary(row.cityId),
    countryCode: row.countryCode,
    carModelId: row.carModelId,
    hidePublic: row.hidePublic,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function toAccount({
  userId,
  email,
  profile,
}: Pick<Session, 'userId' | 'email' | 'profile'>): Promise<Account> {
  return { id: userId, email, profile: profile && (await toProfile(profile)) };
}

export async function toTrophy(row: TrophyRow): Promise<Trophy> {
  return {
    id: row.id,
    kind: row.kind,
    seasonId: row.seasonId,
    city: await findCitySummary(row.cityId),
    awardedAt: row.awardedAt.toISOString(),
  };
}

export async function toClubSummary({
  club,
  cellCount,
}: ClubWithTotals): Promise<ClubSummary> {
  return {
    id: club.id,
    name: club.name,
    city: await requireCitySummary(club.cityId),
    memberCount: club.memberCount,
    cellCount,
    areaM2: computeAreaM2(cellCount),
  };
}
