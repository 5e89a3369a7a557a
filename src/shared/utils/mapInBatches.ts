import { yieldToEventLoop } from './yieldToEventLoop';

/** Joins the results of `mapBatch`. Each batch runs in its own task, so that touches are not delayed. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  batchSize: number,
  mapBatch: (batch: Item[]) => Result[] | Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[][] = [];
  for (let index = 0; index < items.length; index += batchSize) {
    await yieldToEventLoop();
    results.push(await mapBatch(items.slice(index, index + batchSize)));
  }
  return results.flat();
}
