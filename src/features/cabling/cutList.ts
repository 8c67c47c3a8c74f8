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

/** Bounds the cost of the search. It is 18 km of cable in 305 m boxes. */
const MAX_REPACKED_BIN_COUNT = 60;

function sumSizes(items: readonly SizedItem[]): number {
  return items.reduce((sum, { size }) => sum + size, 0);
}

function compareBySizeDescending(first: SizedItem, second: SizedItem): number {
  return second.size - first.size;
}

/** First-fit decreasing, unless a search repacks its emptiest bins into fewer. `items` descend. */
function packBins<Item extends SizedItem>(items: readonly Item[], capacity: number): Item[][] {
  const firstFitBins = packFirstFit(items, capacity);
  const fullestFirst = firstFitBins
    .map((bin) => ({ bin, size: sumSizes(bin) }))
    .sort(compareBySizeDescending)
    .map(({ bin }) => bin);
  const emptiestBins = fullestFirst.slice(-MAX_REPACKED_BIN_COUNT);
  const looseItems = emptiestBins.flat().sort(compareBySizeDescending);
  if (emptiestBins.length <= Math.ceil(sumSizes(looseItems) / capacity)) return firstFitBins;

  const repackedBins = packMinimumSlack(looseItems, capacity);
  return repackedBins.length < emptiestBins.length
    ? [...fullestFirst.slice(0, -MAX_REPACKED_BIN_COUNT), ...repackedBins]
    : firstFitBins;
}

/** Assigns whole runs to boxes in O(n log n), with never more boxes than first-fit decreasing. */
export function computeCutList<Length extends CutLength>(
  routeLengths: readonly Length[],
  boxLengthM: number,
): CutList<Length> {
  const capacity = convertToMicrometres(boxLengthM);
  const items = routeLengths
    .map((routeLength) => ({ routeLength, size: convertToMicrometres(routeLength.lengthM) }))
    .sort(compareBySizeDescending);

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

/**
 * Like `computeCutList`, but gives each group of runs its own boxes, and shares only the last one of
 * each. Falls back to `computeCutList` when that needs fewer boxes.
 */
export function computeGroupedCutList<Length extends CutLength>(
  groups: readonly (readonly Length[])[],
  boxLengthM: number,
): CutList<Length> {
  const mixedCutList = computeCutList(groups.flat(), boxLengthM);
  if (groups.length < 2) return mixedCutList;

  const groupBoxes = groups.map((group) => computeCutList(group, boxLengthM).boxes);
  const sharedLengths = groupBoxes.flatMap((boxes) => boxes.at(-1)?.routeLengths ?? []);
  const boxes = [
    ...groupBoxes.flatMap((ownBoxes) => ownBoxes.slice(0, -1)),
    ...computeCutList(sharedLengths, boxLengthM).boxes,
  ];
  return boxes.length <= mixedCutList.boxes.length ? { ...mixedCutList, boxes } : mixedCutList;
}
