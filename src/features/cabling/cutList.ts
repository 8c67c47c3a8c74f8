import { convertToMicrometres } from './exactLength';
import { packFirstFit } from './firstFit';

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

/** Assigns whole runs to boxes by first-fit decreasing, in O(n log n). */
export function computeCutList<Length extends CutLength>(
  routeLengths: readonly Length[],
  boxLengthM: number,
): CutList<Length> {
  const capacity = convertToMicrometres(boxLengthM);
  const items = routeLengths
    .map((routeLength) => ({ routeLength, size: convertToMicrometres(routeLength.lengthM) }))
    .sort((first, second) => second.size - first.size);

  const bins = packFirstFit(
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
