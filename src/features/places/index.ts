export { DrivePlacesCard } from './components/DrivePlacesCard';
export { PlaceScreen } from './screens/PlaceScreen';
export { PlacesScreen } from './screens/PlacesScreen';
