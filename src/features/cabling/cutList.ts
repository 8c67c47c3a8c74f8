import { convertToMicrometres } from './exactLength';
import { packFirstFit, type SizedItem } from './firstFit';
import { packMinimumSlack } from './minimumSlack';

export interface CutLength {
  readonly routeId: string;
  readonly lengthM: number;
}

export interface CutList<Length extends CutLength> {
  /** Each box lists its runs longest first. */
  readonly boxes: { readonly routeLengths: Length[] }[];
  /** Runs that are longer than one box. */
  readonly oversizeRouteLengths: Length[];
}

/** `packMinimumSlack` removes items from an array, which stays negligible up to this length. */
const MAX_SEARCHED_ITEM_COUNT = 10_000;

/** First-fit decreasing, unless a search finds a packing with fewer bins. `items` are descending. */
function packBins<Item extends SizedItem>(items: readonly Item[], capacity: number): Item[][] {
  const firstFitBins = packFirstFit(items, capacity);
  const minBinCount = Math.ceil(items.reduce((sum, { size }) => sum + size, 0) / capacity);
  if (firstFitBins.length <= minBinCount || items.length > MAX_SEARCHED_ITEM_COUNT) {
    return firstFitBins;
  }
  const searchedBins = packMinimumSlack(items, capacity);
  return searchedBins.length < firstFitBins.length ? searchedBins : firstFitBins;
}

/** Assigns whole runs to boxes in O(n log n), with never more boxes than first-fit decreasing. */
export function computeCutList<Length extends CutLength>(
  routeLengths: readonly Length[],
  boxLengthM: number,
): CutList<Length> {
  const capacity = convertToMicrometres(boxLengthM);
  const items = routeLengths
    .map((routeLength) => ({ routeLength, size: convertToMicrometres(routeLength.lengthM) }))
    .sort((first, second) => second.size - first.size);

  const bins = packBins(
    items.filter(({ size }) => size <= capacity),
    capacity,
  );
  return {
    boxes: bins.map((bin) => ({ routeLengths: bin.map(({ routeLength }) => routeLength) })),
    oversizeRouteLengths: items
      .filter(({ size }) => size > capacity)
      .map(({ routeLength }) => routeLength),
  };
}
