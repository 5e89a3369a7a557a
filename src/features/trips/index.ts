export { TripRow } from './components/TripRow';
export { TripSuggestion } from './components/TripSuggestion';
export { CombineDrivesScreen } from './screens/CombineDrivesScreen';
export { TripDetailScreen } from './screens/TripDetailScreen';
