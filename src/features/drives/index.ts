export { DriveRow } from './components/DriveRow';
export { DriveUnavailable } from './components/DriveUnavailable';
export { EmptyDriveList } from './components/EmptyDriveList';
export { EntryDetail, type MenuProps } from './components/EntryDetail';
export { EntryRow, type RowVariant } from './components/EntryRow';
export { LifetimeTotals } from './components/LifetimeTotals';
export { useEntry, useEntryContent } from './hooks/driveQueries';
export { DriveDetailScreen } from './screens/DriveDetailScreen';
export { RouteMapScreen } from './screens/RouteMapScreen';
export { formatEntryDays, formatTimeRange } from './utils/entryTimes';
export {
  formatRouteTitle,
  getEntryTitle,
  type NamedLeg,
} from './utils/entryTitles';
