import { useQuery } from '@tanstack/react-query';
import { countLocalCells } from '../../../database/cellQueries';
import { useServices } from '../../../shared/hooks/useServices';
import { LOCAL_QUERY_KEY } from '../../../shared/utils/queryClient';

export function useLocalCellCount() {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'cellCount'],
    queryFn: () => countLocalCells(database),
  });
}
