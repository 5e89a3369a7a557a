import { buildRouteMap } from '../utils/buildRouteMap';
import { useDriveContent } from './driveQueries';

export function useRouteMap(driveId: string) {
  const { content, ...state } = useDriveContent(
    driveId,
    'routeMap',
    buildRouteMap,
  );
  return { ...state, routeMap: content };
}
