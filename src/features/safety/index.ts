export { DriverSafetySheet } from './components/DriverSafetySheet';
export { ReportClubSheet } from './components/ReportClubSheet';
export { TermsNotice } from './components/TermsNotice';
export { useSupportEmail } from './hooks/safetyQueries';
export { usePageOpener } from './hooks/usePageOpener';
export { BlockedDriversScreen } from './screens/BlockedDriversScreen';
