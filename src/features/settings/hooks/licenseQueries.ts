import { useQuery } from '@tanstack/react-query';

export interface License {
  /** A package or typeface. It repeats if two installed versions have different texts. */
  name: string;
  spdxId: string;
  text: string;
}

/** Loads the list on demand, so that app startup does not evaluate it. */
export async function loadLicenses(): Promise<License[]> {
  return (await import('../utils/licenses.generated.json')).default;
}

export function useLicenses() {
  return useQuery({
    queryKey: ['licenses'],
    queryFn: loadLicenses,
    staleTime: 'static',
    throwOnError: true,
  });
}
