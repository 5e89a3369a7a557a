/** Splits `items` between each pair of neighbours for which `isBoundary` is true. */
export function splitRuns<Item>(
  items: readonly Item[],
  isBoundary: (previous: Item, next: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  let startIndex = 0;
  for (let index = 1; index <= items.length; index++) {
    if (
      index === items.length ||
      isBoundary(items[index - 1]!, items[index]!)
    ) {
      runs.push(items.slice(startIndex, index));
      startIndex = index;
    }
  }
  return runs;
}

/** Returns each maximal run of consecutive `items` that satisfy `predicate`. */
export function selectRuns<Item>(
  items: readonly Item[],
  predicate: (item: Item, index: number) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  let startIndex = 0;
  for (let index = 0; index <= items.length; index++) {
    if (index === items.length || !predicate(items[index]!, index)) {
      if (index > startIndex) {
        runs.push(items.slice(startIndex, index));
      }
      startIndex = index + 1;
    }
  }
  return runs;
}
