export { CarShowcase } from './components/CarShowcase';
export { GarageScreen } from './screens/GarageScreen';
