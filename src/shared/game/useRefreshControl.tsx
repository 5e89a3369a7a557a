import { RefreshControl } from 'react-native';
import { colors } from '../constants/theme';
import { useServerRefetch } from '../hooks/useApiQuery';
import { useAsyncAction } from '../hooks/useAsyncAction';

/** Returns a pull-to-refresh control that refetches the server's data. Only a pull makes it spin. */
export function useRefreshControl() {
  const refreshAction = useAsyncAction(useServerRefetch());
  return (
    <RefreshControl
      refreshing={refreshAction.isPending}
      onRefresh={refreshAction.run}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
