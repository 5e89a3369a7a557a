export { ShareCardScreen } from './screens/ShareCardScreen';
