export {
  BoardFilters,
  DEFAULT_BOARD_SELECTION,
} from './components/BoardFilters';
export { EmptyBoardState } from './components/EmptyBoardState';
export { NoCityState } from './components/NoCityState';
export { PinnedOwnRow } from './components/PinnedOwnRow';
export { RankedDriverRow } from './components/RankedDriverRow';
export { RankNumber } from './components/RankNumber';
export { RivalryCard, StandingsSkeleton } from './components/RivalryCard';
export { SeasonHeading } from './components/SeasonHeading';
export { CityStandingsScreen } from './screens/CityStandingsScreen';
export { LeaderboardsScreen } from './screens/LeaderboardsScreen';
