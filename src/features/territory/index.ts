export { HomeMap } from './components/HomeMap';
export { useLocalCellCount } from './hooks/cellQueries';
export { useSeason } from './hooks/seasonQueries';
export { TerritoryScreen } from './screens/TerritoryScreen';
