export { DayHeader } from './components/DayHeader';
export { DriveListStatus } from './components/DriveListStatus';
export { DriveRow } from './components/DriveRow';
export { DriveUnavailable } from './components/DriveUnavailable';
export { LifetimeTotals } from './components/LifetimeTotals';
export { useDriveContent, useDrivePages } from './hooks/driveQueries';
export { DriveDetailScreen } from './screens/DriveDetailScreen';
export { RouteMapScreen } from './screens/RouteMapScreen';
export {
  type DriveListItem,
  buildDriveListItems,
} from './utils/buildDriveListItems';
export { getDriveTitle } from './utils/getDriveTitle';
