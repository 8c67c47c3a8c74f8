import type { Candidate, Position } from './candidates';
import type { SearchTask } from './searchTask';
import type { Choice, Selection } from './selection';

/** How often the cameras around a removed one are re-aimed before the removal is given up. */
const MAX_REPAIR_ROUND_COUNT = 2;
const MAX_NEIGHBOUR_COUNT = 4;

/**
 * Tries to do without each camera in turn, by moving its neighbours. A removal that satisfies the
 * samples is kept if `confirmAreas` agrees for the areas that it affects. The camera count never rises.
 */
export function* removeSpareCameras(
  selection: Selection,
  positions: readonly Position[],
  confirmAreas: (areaIndices: readonly number[]) => SearchTask<boolean>,
): SearchTask {
  const positionsByBlock = groupByBlock(positions);
  const allowedShortfall = selection.getTotalShortfall();
  // Greedy selection adds its least useful cameras last.
  const pending = selection.listCandidates().reverse();
  for (const [index, candidate] of pending.entries()) {
    yield index / pending.length;
    if (selection.findCandidateAt(candidate.position) !== candidate) continue;
    const original = listNeighbours(selection, candidate, positionsByBlock);
    const neighbours = [...original];
    selection.remove(candidate);
    const nearby = listNearbyPositions([candidate, ...neighbours], positionsByBlock);

    for (let round = 0; round < MAX_REPAIR_ROUND_COUNT; round += 1) {
      const shortfall = selection.getTotalShortfall();
      if (shortfall <= allowedShortfall) break;
      neighbours.forEach((neighbour, neighbourIndex) => {
        neighbours[neighbourIndex] = moveCamera(selection, neighbour, nearby);
      });
      if (selection.getTotalShortfall() === shortfall) break;
      yield index / pending.length;
    }
    const isRepaired =
      selection.getTotalShortfall() <= allowedShortfall &&
      (yield* confirmAreas(selection.listAreaIndices([candidate, ...original])));
    if (!isRepaired) {
      neighbours.forEach((neighbour) => selection.remove(neighbour));
      [...original, candidate].forEach((restored) => selection.add(restored));
    }
  }
}

/** Replaces `candidate` with the best one at any of `positions`, and returns the replacement. */
function moveCamera(selection: Selection, candidate: Candidate, positions: readonly Position[]) {
  const shortfall = selection.getTotalShortfall();
  selection.remove(candidate);
  let best: Choice = { candidate, gain: selection.getTotalShortfall() - shortfall };
  for (const position of positions) best = selection.findBestChoice(position, best.gain) ?? best;
  selection.add(best.candidate);
  return best.candidate;
}

function listCoveredBlocks({ position, masks }: Candidate): number[] {
  return position.blockIndices.filter((_, slot) => masks[slot] !== 0);
}

/** The other chosen cameras that share the most blocks with `candidate`. */
function listNeighbours(
  selection: Selection,
  candidate: Candidate,
  positionsByBlock: Position[][],
) {
  const blocks = new Set(listCoveredBlocks(candidate));
  return listNearbyPositions([candidate], positionsByBlock)
    .flatMap((position) => selection.findCandidateAt(position) ?? [])
    .filter((other) => other !== candidate)
    .map((other) => ({
      other,
      sharedCount: other.position.blockIndices.filter((index) => blocks.has(index)).length,
    }))
    .sort((first, second) => second.sharedCount - first.sharedCount)
    .slice(0, MAX_NEIGHBOUR_COUNT)
    .map(({ other }) => other);
}

function groupByBlock(positions: readonly Position[]): Position[][] {
  const positionsByBlock: Position[][] = [];
  for (const position of positions) {
    for (const index of position.blockIndices) (positionsByBlock[index] ??= []).push(position);
  }
  return positionsByBlock;
}

function listNearbyPositions(candidates: readonly Candidate[], positionsByBlock: Position[][]) {
  const blockIndices = new Set(candidates.flatMap(listCoveredBlocks));
  return [...new Set([...blockIndices].flatMap((index) => positionsByBlock[index]!))];
}
