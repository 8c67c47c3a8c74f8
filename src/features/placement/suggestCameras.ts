import type { Point } from '../../core/geometry/point';
import { runInSlices, yieldToEventLoop, type TaskOptions } from '../../core/services/timeSlicing';
import { computeOverallFraction, isAreaMet, type AreaCoverage } from '../coverage/areaCoverage';
import type { FootprintCamera } from '../coverage/coverageCamera';
import { findGreedySelection } from './greedySelection';
import { removeSpareCameras } from './localSearch';
import {
  createPlacementProblem,
  type PlacementProblem,
  type PlacementRequest,
} from './placementProblem';
import { createProposalEvaluator, type ProposedCamera } from './proposalEvaluator';
import { scaleProgress, type SearchTask } from './searchTask';

/**
 * - `emptyArea`: its outline encloses nothing.
 * - `levelOutOfRange`: at its mounting height, the template reaches the level nowhere.
 * - `outOfReach`: part of it is too far from every mount, or behind walls.
 * - `blindZones`: what remains lies under or between the cameras.
 */
export type FailureReason = 'emptyArea' | 'levelOutOfRange' | 'outOfReach' | 'blindZones';

interface AreaOutcome extends AreaCoverage {
  readonly failureReason?: FailureReason;
}

export interface Suggestion<Template> {
  readonly proposedCameras: ProposedCamera<Template>[];
  /** Over all areas, weighted by their size, with the existing and the proposed cameras. */
  readonly coveredFraction: number;
  /** The reason of the first area that misses the target. */
  readonly failureReason?: FailureReason;
  /** One per area of the request. */
  readonly areaOutcomes: readonly AreaOutcome[];
}

/**
 * Proposes few cameras that bring every area to `minCoverageFraction`. The same request always
 * gives the same result. Rejects with an `AbortError` when `signal` aborts.
 */
export async function suggestCameras<Template extends FootprintCamera>(
  request: PlacementRequest<Template>,
  options?: TaskOptions,
): Promise<Suggestion<Template>> {
  const { minCoverageFraction } = request;
  if (!(minCoverageFraction >= 0 && minCoverageFraction <= 1)) {
    throw new RangeError(`minCoverageFraction must be 0 to 1, received ${minCoverageFraction}`);
  }
  // Even a search that fits in one slice can be aborted by a caller who has seen it start.
  options?.onProgress?.(0);
  await yieldToEventLoop();
  return runInSlices(searchPlacement(request), options);
}

function* searchPlacement<Template extends FootprintCamera>(
  request: PlacementRequest<Template>,
): SearchTask<Suggestion<Template>> {
  const problem = yield* scaleProgress(createPlacementProblem(request), 0, 0.55);
  const evaluator = createProposalEvaluator(request);
  const selection = yield* scaleProgress(
    findGreedySelection(request, problem, evaluator),
    0.55,
    0.7,
  );
  const coverages = yield* scaleProgress(
    evaluator.measureAreas(selection.listCandidates()),
    0.7,
    0.7,
  );

  const isMet = (coverage: AreaCoverage) => isAreaMet(coverage, request.minCoverageFraction);
  function* confirmAreas(areaIndices: readonly number[]): SearchTask<boolean> {
    const metIndices = areaIndices.filter((index) => isMet(coverages[index]!));
    return (yield* evaluator.measureAreas(selection.listCandidates(), metIndices)).every(isMet);
  }
  yield* scaleProgress(removeSpareCameras(selection, problem.positions, confirmAreas), 0.7, 1);

  const finalCoverages = yield* scaleProgress(
    evaluator.measureAreas(selection.listCandidates()),
    1,
    1,
  );
  const areaOutcomes = finalCoverages.map((coverage, index): AreaOutcome => {
    if (isMet(coverage)) return coverage;
    return { ...coverage, failureReason: explainFailure(request, problem, index) };
  });
  const failureReason = areaOutcomes.find((outcome) => outcome.failureReason)?.failureReason;
  return {
    proposedCameras: sortInReadingOrder(selection.listCandidates().map(evaluator.getCamera)),
    coveredFraction: computeOverallFraction(areaOutcomes),
    ...(failureReason && { failureReason }),
    areaOutcomes,
  };
}

function explainFailure(
  { areas, minCoverageFraction }: PlacementRequest,
  { profiles, areaCounts }: PlacementProblem,
  areaIndex: number,
): FailureReason {
  const { sampleCount, visibleCount } = areaCounts[areaIndex]!;
  if (sampleCount === 0) return 'emptyArea';
  if (!profiles[areas[areaIndex]!.requiredLevel]) return 'levelOutOfRange';
  return visibleCount < minCoverageFraction * sampleCount ? 'outOfReach' : 'blindZones';
}

function sortInReadingOrder<Item extends Point>(items: Item[]): Item[] {
  return items.sort((first, second) => first.y - second.y || first.x - second.x);
}
