export { SeasonRecapPrompt } from './components/SeasonRecapPrompt';
export { TrophyCounts } from './components/TrophyCounts';
export { TrophyShelf } from './components/TrophyShelf';
export { SeasonRecapScreen } from './screens/SeasonRecapScreen';
