export { SeasonRecapPrompt } from './components/SeasonRecapPrompt';
export { TrophyShelf } from './components/TrophyShelf';
export { SeasonRecapScreen } from './screens/SeasonRecapScreen';
