export { DrivePlacesCard } from './components/DrivePlacesCard';
export { usePlace } from './hooks/placeQueries';
export { PlaceScreen } from './screens/PlaceScreen';
export { PlacesScreen } from './screens/PlacesScreen';
export {
  formatRelativePosition,
  getPlaceIcon,
  getPlaceTitle,
} from './utils/placeLabels';
