export { DriveNotificationListener } from './components/DriveNotificationListener';
export { RecordingGuard } from './components/RecordingGuard';
export { ResetDatabaseSheet } from './components/ResetDatabaseSheet';
export { StartRecordingButton } from './components/StartRecordingButton';
export { StorageErrorNotice } from './components/StorageErrorNotice';
