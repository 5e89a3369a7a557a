import { yieldToEventLoop } from '../../shared/utils/yieldToEventLoop';

const ITEMS_PER_TASK = 2000;

/** Calls `visitItem` for each of `items`, and lets touches and renders run in between. */
export async function forEachInTasks<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
): Promise<void> {
  for (let index = 0; index < items.length; index += ITEMS_PER_TASK) {
    items.slice(index, index + ITEMS_PER_TASK).forEach(visitItem);
    await yieldToEventLoop();
  }
}
