export {
  BoardFilters,
  DEFAULT_BOARD_SELECTION,
} from './components/BoardFilters';
export { EmptyBoardState } from './components/EmptyBoardState';
export { PinnedOwnRow } from './components/PinnedOwnRow';
export { RankedDriverRow } from './components/RankedDriverRow';
export { CityStandingsScreen } from './screens/CityStandingsScreen';
export { LeaderboardsScreen } from './screens/LeaderboardsScreen';
