export interface SizedItem {
  readonly size: number;
}

/**
 * Puts each item, in order, into the first bin with room. No `size` may exceed `capacity`.
 * A segment tree of the bins' largest free capacity finds that bin in O(log n).
 */
export function packFirstFit<Item extends SizedItem>(
  items: readonly Item[],
  capacity: number,
): Item[][] {
  let leafCount = 1;
  while (leafCount < items.length) leafCount *= 2;
  const freeCapacities = new Float64Array(2 * leafCount).fill(capacity);
  const bins: Item[][] = [];

  for (const item of items) {
    let node = 1;
    while (node < leafCount)
      node = freeCapacities[2 * node]! >= item.size ? 2 * node : 2 * node + 1;
    (bins[node - leafCount] ??= []).push(item);

    freeCapacities[node]! -= item.size;
    for (node >>= 1; node >= 1; node >>= 1) {
      freeCapacities[node] = Math.max(freeCapacities[2 * node]!, freeCapacities[2 * node + 1]!);
    }
  }
  return bins;
}
