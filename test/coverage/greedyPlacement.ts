import { runInSlices } from '../../src/core/services/timeSlicing';
import { findGreedySelection } from '../../src/features/placement/greedySelection';
import { createPlacementProblem } from '../../src/features/placement/placementProblem';
import { createProposalEvaluator } from '../../src/features/placement/proposalEvaluator';

/** How many cameras plain greedy selection needs, from the same candidates. */
export async function countGreedyCameras(request) {
  const problem = await runInSlices(createPlacementProblem(request));
  const evaluator = createProposalEvaluator(request);
  const selection = await runInSlices(findGreedySelection(request, problem, evaluator));
  return selection.listCandidates().length;
}
