export { DriveSyncCard } from './components/DriveSyncCard';
export { DriveSyncLabel } from './components/DriveSyncLabel';
