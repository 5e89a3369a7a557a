export { CarIllustration } from './components/CarIllustration';
export { CarShowcase } from './components/CarShowcase';
export { GarageScreen } from './screens/GarageScreen';
export { getBodyStyle } from './utils/getBodyStyle';
