export { AboutScreen } from './screens/AboutScreen';
export { LicensesScreen } from './screens/LicensesScreen';
export { PrivacyScreen } from './screens/PrivacyScreen';
export { SettingsScreen } from './screens/SettingsScreen';
