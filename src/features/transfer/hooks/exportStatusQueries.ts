import { useQuery } from '@tanstack/react-query';
import { hasRestoredCells } from '../../../database/cellQueries';
import {
  dismissExportReminder,
  getExportStatus,
} from '../../../services/transfer/exportStatus';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import { LOCAL_QUERY_KEY } from '../../../shared/utils/queryClient';

export const EXPORT_STATUS_KEY = [LOCAL_QUERY_KEY, 'exportStatus'];

export function useExportStatus() {
  const services = useServices();
  return useQuery({
    queryKey: EXPORT_STATUS_KEY,
    queryFn: () => getExportStatus(services),
  });
}

export function useDismissExportReminder() {
  const services = useServices();
  return useAsyncAction(async () => {
    await dismissExportReminder(services);
    await services.queryClient.invalidateQueries({
      queryKey: EXPORT_STATUS_KEY,
    });
  });
}

export function useHasAccountHistory() {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'hasRestoredCells'],
    queryFn: () => hasRestoredCells(database),
  });
}
