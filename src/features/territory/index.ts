export { HomeMap } from './components/HomeMap';
export {
  useDefaultTarget,
  useLocalCellCount,
  useLocalSource,
} from './hooks/cellQueries';
export { useSeason } from './hooks/seasonQueries';
export { TerritoryScreen } from './screens/TerritoryScreen';
