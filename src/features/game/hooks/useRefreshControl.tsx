import { RefreshControl } from 'react-native';
import { colors } from '../../../shared/constants/theme';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import { invalidateServerQueries } from '../../account/api/serverQueries';

/** Returns a pull-to-refresh control that refetches the server's data. Only a pull makes it spin. */
export function useRefreshControl() {
  const { queryClient } = useServices();
  const refreshAction = useAsyncAction(() =>
    invalidateServerQueries(queryClient),
  );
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
