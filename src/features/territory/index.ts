export { HomeMap } from './components/HomeMap';
export { SeasonRolloverListener } from './components/SeasonRolloverListener';
export { SeasonStrip } from './components/SeasonStrip';
export {
  useDefaultTarget,
  useLocalCellCount,
  useLocalSource,
} from './hooks/cellQueries';
export { useSeason } from './hooks/seasonQueries';
export { TerritoryScreen } from './screens/TerritoryScreen';
