import type { SampleBlock } from './areaSamples';
import type { Candidate, Position } from './candidates';

/** Breaks ties between equal gains in favour of the candidate that covers more. */
const SURPLUS_WEIGHT = 2 ** -20;
/** And in favour of the position that sees more, so a room is not watched through its door. */
const OVERVIEW_WEIGHT = SURPLUS_WEIGHT / 2;

/** The number of set bits in every 10-bit value. */
const BIT_COUNTS = new Uint8Array(1024);
for (let value = 1; value < BIT_COUNTS.length; value += 1) {
  BIT_COUNTS[value] = BIT_COUNTS[value >> 1]! + (value & 1);
}

/** `mask` has at most 30 bits. */
export function countBits(mask: number): number {
  return BIT_COUNTS[mask & 1023]! + BIT_COUNTS[(mask >> 10) & 1023]! + BIT_COUNTS[mask >> 20]!;
}

export interface Choice {
  readonly candidate: Candidate;
  readonly gain: number;
}

/**
 * A set of chosen candidates, at most one per position, and what it leaves uncovered. An area's
 * shortfall is the number of samples that it still lacks; covering more than that gains nothing.
 */
export class Selection {
  private readonly areaIndices: readonly number[];
  /** Negative where an area has more than it needs. */
  private readonly shortfalls: number[];
  private totalShortfall = 0;
  private readonly uncoveredMasks: Int32Array;
  /** The chosen candidates' masks, per block. */
  private readonly masksByBlock: number[][];
  private readonly candidatesByPosition = new Map<Position, Candidate>();

  /** `openMasks` are the samples that no existing camera covers. */
  constructor(
    blocks: readonly SampleBlock[],
    private readonly openMasks: Int32Array,
    areaCount: number,
  ) {
    this.shortfalls = new Array<number>(areaCount).fill(0);
    this.areaIndices = blocks.map(({ areaIndex }) => areaIndex);
    this.uncoveredMasks = openMasks.slice();
    this.masksByBlock = blocks.map(() => []);
  }

  /** In the order in which they were added. */
  listCandidates(): Candidate[] {
    return [...this.candidatesByPosition.values()];
  }

  findCandidateAt(position: Position): Candidate | undefined {
    return this.candidatesByPosition.get(position);
  }

  /** The areas of which `candidates` could cover a sample. */
  listAreaIndices(candidates: readonly Candidate[]): number[] {
    const blockIndices = candidates.flatMap(({ position }) => position.blockIndices);
    return [...new Set(blockIndices.map((blockIndex) => this.areaIndices[blockIndex]!))];
  }

  getTotalShortfall(): number {
    return this.totalShortfall;
  }

  setShortfall(areaIndex: number, shortfall: number): void {
    this.totalShortfall += Math.max(0, shortfall) - Math.max(0, this.shortfalls[areaIndex]!);
    this.shortfalls[areaIndex] = shortfall;
  }

  add(candidate: Candidate): void {
    this.candidatesByPosition.set(candidate.position, candidate);
    this.updateBlocks(candidate, (masks, mask) => masks.push(mask));
  }

  remove(candidate: Candidate): void {
    this.candidatesByPosition.delete(candidate.position);
    this.updateBlocks(candidate, (masks, mask) => masks.splice(masks.indexOf(mask), 1));
  }

  private updateBlocks(
    { position, masks }: Candidate,
    updateMasks: (blockMasks: number[], mask: number) => void,
  ): void {
    position.blockIndices.forEach((blockIndex, slot) => {
      if (masks[slot] === 0) return;
      const blockMasks = this.masksByBlock[blockIndex]!;
      updateMasks(blockMasks, masks[slot]!);
      let uncoveredMask = this.openMasks[blockIndex]!;
      for (let index = 0; index < blockMasks.length; index += 1)
        uncoveredMask &= ~blockMasks[index]!;
      const areaIndex = this.areaIndices[blockIndex]!;
      const change = countBits(uncoveredMask) - countBits(this.uncoveredMasks[blockIndex]!);
      this.setShortfall(areaIndex, this.shortfalls[areaIndex]! + change);
      this.uncoveredMasks[blockIndex] = uncoveredMask;
    });
  }

  /** An upper bound on the gain of any candidate of `position`, at the cost of evaluating one. */
  computeMaxGain(position: Position): number {
    const gain = this.computeGain(this.listUsefulSlots(position), position.coverableMasks);
    return gain === 0 ? 0 : gain + position.visibleCount * OVERVIEW_WEIGHT;
  }

  /** The candidate of `position` that reduces the total shortfall most, if by more than `minGain`. */
  findBestChoice(position: Position, minGain: number): Choice | undefined {
    const slots = this.listUsefulSlots(position);
    if (slots.length === 0 || this.candidatesByPosition.has(position)) return undefined;
    const overviewGain = position.visibleCount * OVERVIEW_WEIGHT;
    const maxGain = this.computeGain(slots, position.coverableMasks) + overviewGain;
    let best: Choice | undefined;
    let bestGain = minGain;
    for (let index = 0; index < position.candidates.length && bestGain < maxGain; index += 1) {
      const candidate = position.candidates[index]!;
      const gain = this.computeGain(slots, candidate.masks);
      if (gain > 0 && gain + overviewGain > bestGain) {
        bestGain = gain + overviewGain;
        best = { candidate, gain: bestGain };
      }
    }
    return best;
  }

  private listUsefulSlots({ blockIndices, coverableMasks }: Position): UsefulSlot[] {
    const slots: UsefulSlot[] = [];
    for (let slot = 0; slot < blockIndices.length; slot += 1) {
      const blockIndex = blockIndices[slot]!;
      const areaIndex = this.areaIndices[blockIndex]!;
      const shortfall = this.shortfalls[areaIndex]!;
      if (shortfall <= 0) continue;
      const mask = this.uncoveredMasks[blockIndex]! & coverableMasks[slot]!;
      if (mask !== 0) slots.push({ slot, mask, areaIndex, shortfall });
    }
    return slots;
  }

  /** The blocks of one area are consecutive in `slots`. */
  private computeGain(slots: readonly UsefulSlot[], masks: Int32Array): number {
    let gain = 0;
    let coveredCount = 0;
    let currentAreaIndex = -1;
    let remainingShortfall = 0;
    for (let index = 0; index < slots.length; index += 1) {
      const usefulSlot = slots[index]!;
      const newMask = usefulSlot.mask & masks[usefulSlot.slot]!;
      if (newMask === 0) continue;
      if (usefulSlot.areaIndex !== currentAreaIndex) {
        currentAreaIndex = usefulSlot.areaIndex;
        remainingShortfall = usefulSlot.shortfall;
      }
      const newCount = countBits(newMask);
      const blockGain = newCount < remainingShortfall ? newCount : remainingShortfall;
      remainingShortfall -= blockGain;
      gain += blockGain;
      coveredCount += newCount;
    }
    return gain + coveredCount * SURPLUS_WEIGHT;
  }
}

/** A block in which a position can still cover samples that an area lacks. */
interface UsefulSlot {
  readonly slot: number;
  readonly mask: number;
  readonly areaIndex: number;
  readonly shortfall: number;
}
