export { Grid } from './components/Grid';
export { HexColumn } from './components/HexColumn';
export { MonthHoneycomb } from './components/MonthHoneycomb';
export { usePeriodStatistics } from './hooks/statisticsQueries';
export { StatisticsScreen } from './screens/StatisticsScreen';
export { TownsScreen } from './screens/TownsScreen';
export { formatTotal } from './utils/formatTotal';
export { formatBarLabel, formatPeriodTitle } from './utils/periodLabels';
