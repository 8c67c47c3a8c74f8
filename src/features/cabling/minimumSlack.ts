import { findFirstMatchIndex } from '../../core/collections/binarySearch';
import type { SizedItem } from './firstFit';

/** Bounds the search for one bin, so that the total work is proportional to the bin count. */
const MAX_STEPS_PER_BIN = 300;

/** The ascending indices of the fullest bin found that holds the first of `items`. */
function findFullestBin(items: readonly SizedItem[], capacity: number): number[] {
  const indices = [0];
  let best = { indices: [0], slack: Infinity };
  let stepCount = 0;
  const findFirstFit = (startIndex: number, maxSize: number) =>
    findFirstMatchIndex(items, ({ size }) => size <= maxSize, startIndex);

  function extendBin(startIndex: number, slack: number): void {
    let index = findFirstFit(startIndex, slack);
    if (index === items.length && slack < best.slack) best = { indices: [...indices], slack };

    while (index < items.length && best.slack > 0 && stepCount++ < MAX_STEPS_PER_BIN) {
      const { size } = items[index]!;
      indices.push(index);
      extendBin(index + 1, slack - size);
      indices.pop();
      // An item of the same size would only repeat the search.
      index = findFirstFit(index + 1, size - 1);
    }
  }

  extendBin(1, capacity - items[0]!.size);
  return best.indices;
}

/**
 * Fills one bin at a time as fully as a bounded depth-first search can (minimum bin slack).
 * `items` have integer sizes, in descending order, none above `capacity`.
 */
export function packMinimumSlack<Item extends SizedItem>(
  items: readonly Item[],
  capacity: number,
): Item[][] {
  const remainingItems = [...items];
  const bins: Item[][] = [];
  while (remainingItems.length > 0) {
    const indices = findFullestBin(remainingItems, capacity);
    bins.push(indices.map((index) => remainingItems[index]!));
    for (const index of indices.reverse()) remainingItems.splice(index, 1);
  }
  return bins;
}
