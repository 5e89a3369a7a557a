export { ClubPage, ClubScreen } from './screens/ClubScreen';
export { ClubsScreen } from './screens/ClubsScreen';
export { CreateClubScreen } from './screens/CreateClubScreen';
