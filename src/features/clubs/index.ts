export { ClubPage, ClubScreen } from './screens/ClubScreen';
export { ClubsScreen } from './screens/ClubsScreen';
export { ClubStandingsScreen } from './screens/ClubStandingsScreen';
export { CreateClubScreen } from './screens/CreateClubScreen';
