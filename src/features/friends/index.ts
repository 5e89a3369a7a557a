export { DriverCard } from './components/DriverCard';
export { DriverDetailsButton } from './components/DriverDetailsButton';
export { RelationButtons } from './components/RelationButtons';
export { useDriver, useFriendRequestCount } from './hooks/friendQueries';
export { useDriverDetails } from './hooks/useDriverDetails';
export { FriendsScreen } from './screens/FriendsScreen';
export { HeadToHeadScreen } from './screens/HeadToHeadScreen';
