import {
  type Account,
  type ApiErrorCode,
  type Driver,
  type DriveUpload,
  type DriveUploadResult,
  type ParsedRouteRequest,
  type Profile,
  type CitySummary,
  type RouteName,
  type RouteResponse,
} from '../../../common/api';
import { getSeasonId } from '../../../common/seasons';
import type { Clock } from '../../../src/shared/types/device';

interface StoredDrive extends DriveUpload {
  userId: string;
  result: DriveUploadResult;
}

export interface StoredClub {
  id: string;
  name: string;
  city: CitySummary;
  createdAt: string;
  /** In joining order. The first member is the owner. */
  members: { userId: string; joinedAt: string }[];
}

interface Friendship {
  requesterId: string;
  recipientId: string;
  isAccepted: boolean;
}

interface Claim {
  cellId: string;
  drive: StoredDrive;
}

/** Both are empty for a request without a valid bearer token. */
interface Credentials {
  sessionToken: string;
  viewerId: string;
}

export type RouteHandlers<Name extends RouteName> = {
  [Key in Name]: (
    state: ServerState,
    request: ParsedRouteRequest<Key> & Credentials,
  ) => RouteResponse<Key> | Promise<RouteResponse<Key>>;
};

export class RouteError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string = code,
  ) {
    super(message);
  }
}

export function assertOrReject(
  condition: unknown,
  code: ApiErrorCode,
): asserts condition {
  if (!condition) {
    throw new RouteError(code);
  }
}

/** The server's records. Claims, boards and trophies are derived from `drives` on each read. */
export class ServerState {
  accounts = new Map<string, Account>();
  accountIdsBySessionToken = new Map<string, string>();
  signInLinks: { email: string; token: string; expiresAtMs: number }[] = [];
  drives: StoredDrive[] = [];
  friendships: Friendship[] = [];
  clubs: StoredClub[] = [];

  constructor(readonly clock: Clock) {}

  getTimestamp(): string {
    return new Date(this.clock.getTimeMs()).toISOString();
  }

  getSeasonId(): string {
    return getSeasonId(this.clock.getTimeMs());
  }

  listProfiles(): Profile[] {
    return [...this.accounts.values()].flatMap(
      account => account.profile ?? [],
    );
  }

  getProfile(userId: string): Profile {
    const profile = this.accounts.get(userId)?.profile;
    assertOrReject(profile, 'not_found');
    return profile;
  }

  getDriver(userId: string): Driver {
    const { displayName, car } = this.getProfile(userId);
    return { userId, displayName, car };
  }

  findFriendship(firstId: string, secondId: string): Friendship | undefined {
    return this.friendships.find(({ requesterId, recipientId }) =>
      [requesterId, recipientId].every(id => id === firstId || id === secondId),
    );
  }

  isSelfOrFriend(userId: string, viewerId: string): boolean {
    return (
      userId === viewerId ||
      this.findFriendship(userId, viewerId)?.isAccepted === true
    );
  }

  isVisibleTo(userId: string, viewerId: string): boolean {
    return (
      !this.getProfile(userId).hidePublic ||
      this.isSelfOrFriend(userId, viewerId)
    );
  }

  findClubOf(userId: string): StoredClub | undefined {
    return this.clubs.find(club =>
      club.members.some(member => member.userId === userId),
    );
  }

  listDrivesByTime(): StoredDrive[] {
    return [...this.drives].sort((first, second) =>
      first.claimedAt.localeCompare(second.claimedAt),
    );
  }

  /** Returns the latest claim of each cell in the season. */
  listClaims(seasonId = this.getSeasonId()): Claim[] {
    const entries = this.listDrivesByTime()
      .filter(drive => drive.result.seasonId === seasonId)
      .flatMap(drive =>
        drive.cellIds.map(cellId => [cellId, { cellId, drive }] as const),
      );
    return [...new Map(entries).values()];
  }

  countHeldCells(userIds: string[], seasonId?: string): number {
    return this.listClaims(seasonId).filter(claim =>
      userIds.includes(claim.drive.userId),
    ).length;
  }
}
