import type {
  ApiRoutes,
  ParsedRouteRequest,
  RouteName,
  RouteResponse,
} from '../../../common/api';
import type { ProfileRow } from '../database/schema';
import type { Session } from '../repositories/sessionRepository';
import type { ServiceContext } from '../services/serviceContext';

interface SessionByAuth {
  none: null;
  session: Session;
  profile: Session & { profile: ProfileRow };
}

export type HandlerRequest<Name extends RouteName> =
  ParsedRouteRequest<Name> & {
    session: SessionByAuth[ApiRoutes[Name]['auth']];
  };

/** One handler per route. Each receives an authenticated and validated request. */
export type RouteHandlers<Names extends RouteName> = {
  [Name in Names]: (
    context: ServiceContext,
    request: HandlerRequest<Name>,
  ) => Promise<RouteResponse<Name>>;
};
