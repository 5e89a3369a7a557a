export { useDriveExport } from './hooks/transferQueries';
export { TransferScreen } from './screens/TransferScreen';
