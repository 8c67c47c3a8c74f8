import FlatQueue from 'flatqueue';
import { isAreaMet } from '../coverage/areaCoverage';
import type { Position } from './candidates';
import type { AreaSampleCounts, PlacementProblem, PlacementRequest } from './placementProblem';
import type { ProposalEvaluator } from './proposalEvaluator';
import type { SearchTask } from './searchTask';
import { Selection } from './selection';

/** How often the sample goals are raised when the exact cones cover less than the samples say. */
const MAX_CORRECTION_COUNT = 4;

/** Greedy set cover on the samples, continued until the exact cones confirm every reachable area. */
export function* findGreedySelection(
  { minCoverageFraction }: PlacementRequest,
  { blocks, openMasks, positions, areaCounts }: PlacementProblem,
  evaluator: Pick<ProposalEvaluator<unknown>, 'measureAreas'>,
): SearchTask<Selection> {
  const selection = new Selection(blocks, openMasks, areaCounts.length);
  for (let round = 0; round <= MAX_CORRECTION_COUNT; round += 1) {
    const coverages = yield* evaluator.measureAreas(selection.listCandidates());
    areaCounts.forEach((counts, index) => {
      const coverage = coverages[index]!;
      if (isAreaMet(coverage, minCoverageFraction)) return;
      if (round === 0) {
        selection.setShortfall(index, computeInitialShortfall(counts, minCoverageFraction));
      } else if (isReachable(counts, minCoverageFraction)) {
        const missingFraction = minCoverageFraction - coverage.coveredFraction;
        selection.setShortfall(index, Math.ceil(missingFraction * counts.sampleCount));
      }
    });
    if (selection.getTotalShortfall() === 0) break;
    yield* addBestCandidates(selection, positions);
  }
  return selection;
}

function isReachable(
  { sampleCount, coverableCount }: AreaSampleCounts,
  minCoverageFraction: number,
) {
  return coverableCount >= minCoverageFraction * sampleCount;
}

/** Where the target is out of reach, it applies to the part of the area that can be covered. */
function computeInitialShortfall(counts: AreaSampleCounts, minCoverageFraction: number): number {
  const goalCount = isReachable(counts, minCoverageFraction)
    ? Math.ceil(minCoverageFraction * counts.sampleCount)
    : Math.floor(minCoverageFraction * counts.coverableCount);
  return goalCount - counts.coveredCount;
}

/**
 * Adds the candidate with the largest gain until nothing is lacking. A gain only falls as cameras
 * are added, so a position is re-evaluated only when its last gain heads the queue.
 */
function* addBestCandidates(selection: Selection, positions: readonly Position[]): SearchTask {
  const initialShortfall = selection.getTotalShortfall();
  const queue = new FlatQueue<Position>();
  for (const position of positions) queue.push(position, -Infinity);

  for (let position = queue.pop(); position; position = queue.pop()) {
    const rivalGain = -(queue.peekValue() ?? 0);
    const maxGain = selection.computeMaxGain(position);
    if (maxGain === 0) continue;
    if (maxGain < rivalGain) {
      queue.push(position, -maxGain);
      continue;
    }
    const choice = selection.findBestChoice(position, 0);
    if (!choice) continue;
    if (choice.gain >= rivalGain) selection.add(choice.candidate);
    else queue.push(position, -choice.gain);
    yield 1 - selection.getTotalShortfall() / initialShortfall;
  }
}
