import { computeBounds, type Bounds } from '../../core/geometry/bounds';
import { clampNumber } from '../../core/geometry/clamp';
import type { Point } from '../../core/geometry/point';
import { isPointInRing } from '../../core/geometry/polygon';
import type { DoriLevel } from '../../core/model/fields';
import { computeAreaPx2, type AreaRequirement } from '../coverage/areaCoverage';

/** Sets of samples are stored as one bit mask per block. 30 bits stay small integers. */
const BLOCK_SIZE = 30;
const MIN_SAMPLE_COUNT = 180;
const MAX_SAMPLE_COUNT = 16_384;
const SAMPLES_PER_SQUARED_REACH = 96;
/** Bounds the work for an outline that fills little of its bounding box. */
const MAX_TRIAL_COUNT = 100_000;
const GOLDEN_FRACTION = (Math.sqrt(5) - 1) / 2;

/** Up to `BLOCK_SIZE` neighbouring points of one area. */
export interface SampleBlock {
  readonly areaIndex: number;
  readonly level: DoriLevel;
  readonly points: readonly Point[];
  readonly bounds: Bounds;
}

/** An area that is large against the camera's `reachM` gets more samples. */
export function createSampleBlocks(
  { points: outline, requiredLevel }: AreaRequirement,
  areaIndex: number,
  reachM: number,
  pxPerMetre: number,
): SampleBlock[] {
  const areaPx2 = computeAreaPx2(outline, pxPerMetre);
  if (areaPx2 === 0) return [];
  const idealCount =
    reachM > 0 ? (SAMPLES_PER_SQUARED_REACH * areaPx2) / (reachM * pxPerMetre) ** 2 : 0;
  const sampleCount = clampNumber(idealCount, MIN_SAMPLE_COUNT, MAX_SAMPLE_COUNT);
  const samples = listSamplePoints(outline, areaPx2, sampleCount);

  // The samples are sorted by x. Strips of them, sorted by y, cut into roughly square blocks.
  const { minX, minY, maxX, maxY } = computeBounds(outline);
  const blocksPerStrip = Math.sqrt(((samples.length / BLOCK_SIZE) * (maxY - minY)) / (maxX - minX));
  const stripSize = BLOCK_SIZE * (Math.round(blocksPerStrip) || 1);
  return splitIntoChunks(samples, stripSize)
    .flatMap((strip) =>
      splitIntoChunks(
        strip.sort((first, second) => first.y - second.y),
        BLOCK_SIZE,
      ),
    )
    .map((points) => ({ areaIndex, level: requiredLevel, points, bounds: computeBounds(points) }));
}

/**
 * A golden-ratio lattice. No two of its points share a row or a column, so, unlike a square grid,
 * it measures the thin strips that cameras leave along walls.
 */
function listSamplePoints(outline: readonly Point[], areaPx2: number, sampleCount: number) {
  const { minX, minY, maxX, maxY } = computeBounds(outline);
  const widthPx = maxX - minX;
  const heightPx = maxY - minY;
  const boundsPerArea = (widthPx * heightPx) / areaPx2;
  const trialCount = Math.min(MAX_TRIAL_COUNT, Math.round(sampleCount * boundsPerArea));
  const samples: Point[] = [];
  for (let index = 0; index < trialCount; index += 1) {
    const x = minX + (widthPx * (index + 0.5)) / trialCount;
    const y = minY + heightPx * (((index + 0.5) * GOLDEN_FRACTION) % 1);
    if (isPointInRing({ x, y }, outline)) samples.push({ x, y });
  }
  return samples;
}

function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
