export { HistoryList } from './components/HistoryList';
export { useHistoryItems } from './hooks/historyQueries';
export { SearchScreen } from './screens/SearchScreen';
