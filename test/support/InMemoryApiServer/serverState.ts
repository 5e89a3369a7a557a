import type {
  Account,
  ApiErrorCode,
  DriveUpload,
  DriveUploadResult,
  ParsedRouteRequest,
  RouteName,
  RouteResponse,
} from '../../../common/api';
import { getSeasonId } from '../../../common/seasons';
import type { Clock } from '../../../src/shared/types/device';
import { RouteError } from '../InstrumentedApiServer';

interface StoredDrive extends DriveUpload {
  uploader: Account;
  result: DriveUploadResult;
}

/** `viewer` is defined only for a route that requires a session. */
export type RouteHandlers = {
  [Name in RouteName]?: (
    state: ServerState,
    request: ParsedRouteRequest<Name> & {
      sessionToken: string;
      viewer: Account;
    },
  ) => RouteResponse<Name> | Promise<RouteResponse<Name>>;
};

export function assertOrReject(
  condition: unknown,
  code: ApiErrorCode,
): asserts condition {
  if (!condition) {
    throw new RouteError(code);
  }
}

export class ServerState {
  accounts: Account[] = [];
  accountIdsBySessionToken = new Map<string, string>();
  signInLinks: { email: string; token: string; expiresAtMs: number }[] = [];
  /** Ordered by `claimedAt`. */
  drives: StoredDrive[] = [];

  constructor(readonly clock: Clock) {}

  getSeasonId(): string {
    return getSeasonId(this.clock.getTimeMs());
  }

  listDrives(uploader: Account): StoredDrive[] {
    return this.drives.filter(drive => drive.uploader === uploader);
  }

  /** Returns the latest claim of each cell in the current season. */
  listClaims(): { cellId: string; drive: StoredDrive }[] {
    const entries = this.drives
      .filter(drive => drive.result.seasonId === this.getSeasonId())
      .flatMap(drive =>
        drive.cellIds.map(cellId => [cellId, { cellId, drive }] as const),
      );
    return [...new Map(entries).values()];
  }
}
