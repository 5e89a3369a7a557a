export { DriveSyncCard } from './components/DriveSyncCard';
export { DriveSyncLabel } from './components/DriveSyncLabel';
export { usePendingDriveCount } from './hooks/syncQueries';
