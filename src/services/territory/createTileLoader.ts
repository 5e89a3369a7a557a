import DataLoader from 'dataloader';
import {
  splitIntoTiles,
  type SeasonTile,
} from '../../domain/geometry/seasonTiles';
import type { ApiClient } from '../../shared/types/accountServices';

/** Below the API's limit, because validating a larger response could block a touch. */
const MAX_PARENTS_PER_REQUEST = 12;

/** Batches the parent IDs that are loaded in one task. The query client does the caching. */
export function createTileLoader(apiClient: ApiClient) {
  return new DataLoader<string, SeasonTile>(
    async parentIds => {
      const response = await apiClient.sendRequest('getTerritory', {
        // Sorted, because the order of a covering starts at the centre of the view.
        query: { parentIds: [...parentIds].sort().join() },
      });
      return splitIntoTiles(parentIds, response);
    },
    { cache: false, maxBatchSize: MAX_PARENTS_PER_REQUEST },
  );
}
