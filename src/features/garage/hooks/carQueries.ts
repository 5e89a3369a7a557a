import { DAY_MS } from '../../../../common/units';
import { useApiQuery } from '../../../shared/hooks/useApiQuery';
import { useServices } from '../../../shared/hooks/useServices';

export function useCarCatalog() {
  return useApiQuery('listCarModels', {}, { staleTime: DAY_MS });
}

/** Returns a function that saves the profile's car. A null `carModelId` removes it. */
export function useCarUpdate() {
  const { session } = useServices();
  return (carModelId: number | null) => session.updateProfile({ carModelId });
}
