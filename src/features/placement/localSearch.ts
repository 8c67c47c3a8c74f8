import type { Candidate, Position } from './candidates';
import type { SearchTask } from './searchTask';
import type { Choice, Selection } from './selection';

/** How often the cameras around a removed one are re-aimed before the removal is given up. */
const MAX_REPAIR_ROUND_COUNT = 2;
const MAX_NEIGHBOUR_COUNT = 4;

/**
 * Tries to do without each camera in turn, by moving its neighbours. A removal that satisfies the
 * samples is kept if `confirmSelection` agrees. The camera count never rises.
 */
export function* removeSpareCameras(
  selection: Selection,
  positions: readonly Position[],
  confirmSelection: () => SearchTask<boolean>,
): SearchTask {
  const positionsByBlock = groupByBlock(positions);
  const allowedShortfall = selection.computeTotalShortfall();
  // Greedy selection adds its least useful cameras last.
  const pending = [...selection.candidates].reverse();
  for (const [index, candidate] of pending.entries()) {
    yield index / pending.length;
    if (!selection.candidates.includes(candidate)) continue;
    const original = listNeighbours(selection, candidate);
    const neighbours = [...original];
    selection.remove(candidate);
    const nearby = listNearbyPositions([candidate, ...neighbours], positionsByBlock);

    for (let round = 0; round < MAX_REPAIR_ROUND_COUNT; round += 1) {
      const shortfall = selection.computeTotalShortfall();
      if (shortfall <= allowedShortfall) break;
      neighbours.forEach((neighbour, neighbourIndex) => {
        neighbours[neighbourIndex] = moveCamera(selection, neighbour, nearby);
      });
      if (selection.computeTotalShortfall() === shortfall) break;
      yield index / pending.length;
    }
    if (selection.computeTotalShortfall() > allowedShortfall || !(yield* confirmSelection())) {
      neighbours.forEach((neighbour) => selection.remove(neighbour));
      [...original, candidate].forEach((restored) => selection.add(restored));
    }
  }
}

/** Replaces `candidate` with the best one at any of `positions`, and returns the replacement. */
function moveCamera(selection: Selection, candidate: Candidate, positions: readonly Position[]) {
  const shortfall = selection.computeTotalShortfall();
  selection.remove(candidate);
  let best: Choice = { candidate, gain: selection.computeTotalShortfall() - shortfall };
  for (const position of positions) best = selection.findBestChoice(position, best.gain) ?? best;
  selection.add(best.candidate);
  return best.candidate;
}

function listCoveredBlocks({ position, masks }: Candidate): number[] {
  return position.blockIndices.filter((_, slot) => masks[slot] !== 0);
}

/** The other chosen cameras that share the most blocks with `candidate`. */
function listNeighbours(selection: Selection, candidate: Candidate): Candidate[] {
  const blocks = new Set(listCoveredBlocks(candidate));
  return selection.candidates
    .filter((other) => other !== candidate)
    .map((other) => ({
      other,
      sharedCount: other.position.blockIndices.filter((index) => blocks.has(index)).length,
    }))
    .filter(({ sharedCount }) => sharedCount > 0)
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
