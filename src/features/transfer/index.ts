export { ExportReminder } from './components/ExportReminder';
export { ImportOffer } from './components/ImportOffer';
export { LastExportRow } from './components/LastExportRow';
export { useDriveExport } from './hooks/transferQueries';
export { TransferScreen } from './screens/TransferScreen';
