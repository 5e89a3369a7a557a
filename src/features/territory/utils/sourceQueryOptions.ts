import { keepPreviousData } from '@tanstack/react-query';

/**
 * For a query whose data is a TerritorySource. The previous source stays drawn during an update, but
 * is neither compared nor cached: it is large, and a viewport rarely repeats.
 */
export const SOURCE_QUERY_OPTIONS = {
  placeholderData: keepPreviousData,
  structuralSharing: false,
  staleTime: Infinity,
  gcTime: 0,
};
