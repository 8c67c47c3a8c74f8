import { findFirstMatchIndex } from '../../../core/collections/binarySearch';

export interface Interval {
  readonly min: number;
  readonly max: number;
}

export function createInterval(first: number, second: number): Interval {
  return { min: Math.min(first, second), max: Math.max(first, second) };
}

/** Returns the union of `intervals`, sorted and disjoint. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: { min: number; max: number }[] = [];
  for (const { min, max } of [...intervals].sort((first, second) => first.min - second.min)) {
    const last = merged[merged.length - 1];
    if (last && min <= last.max) last.max = Math.max(last.max, max);
    else merged.push({ min, max });
  }
  return merged;
}

/** The length of `range` that the sorted, disjoint `intervals` cover. */
export function computeOverlap(intervals: readonly Interval[], range: Interval): number {
  if (intervals.length === 0) return 0;
  let overlap = 0;
  const firstIndex = findFirstMatchIndex(intervals, ({ max }) => max > range.min);
  for (let index = firstIndex; index < intervals.length; index++) {
    const { min, max } = intervals[index]!;
    if (min >= range.max) break;
    overlap += Math.min(max, range.max) - Math.max(min, range.min);
  }
  return overlap;
}
