export { ShareCardScreen } from './screens/ShareCardScreen';
export { ShareMapScreen } from './screens/ShareMapScreen';
export { SharePeriodScreen } from './screens/SharePeriodScreen';
