import { useQuery } from '@tanstack/react-query';
import { getExportTotals } from '../../../database/transferQueries';
import { useServices } from '../../../shared/hooks/useServices';
import { LOCAL_QUERY_KEY } from '../../../shared/utils/queryClient';

export function useExportTotals() {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'exportTotals'],
    queryFn: () => getExportTotals(database),
  });
}
