export { DriverDetailsButton } from './components/DriverDetailsButton';
export { useFriendRequestCount } from './hooks/friendQueries';
export { useDriverDetails } from './hooks/useDriverDetails';
export { FriendsScreen } from './screens/FriendsScreen';
export { HeadToHeadScreen } from './screens/HeadToHeadScreen';
