/**
 * The first index from `startIndex` whose item matches, or `items.length` when none does.
 * Every item after a match must match too.
 */
export function findFirstMatchIndex<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
  startIndex = 0,
): number {
  let low = startIndex;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isMatch(items[middle]!)) high = middle;
    else low = middle + 1;
  }
  return low;
}
