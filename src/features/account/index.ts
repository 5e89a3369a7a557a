export { AccountNotice } from './components/AccountNotice';
export { CityField } from './components/CityField';
export { ProfileButton } from './components/ProfileButton';
export { SignInLinkListener } from './components/SignInLinkListener';
export {
  useAccountRefresh,
  useSetHidePublic,
  useSignOutAction,
} from './hooks/accountQueries';
export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
export { ProfileFormScreen } from './screens/ProfileFormScreen';
export { ProfileScreen } from './screens/ProfileScreen';
export { SignInScreen } from './screens/SignInScreen';
