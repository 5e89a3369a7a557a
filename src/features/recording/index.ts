export { RecordingGuard } from './components/RecordingGuard';
export { StartRecordingButton } from './components/StartRecordingButton';
export { StorageErrorNotice } from './components/StorageErrorNotice';
