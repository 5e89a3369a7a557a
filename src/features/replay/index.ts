export { ReplayScreen } from './screens/ReplayScreen';
