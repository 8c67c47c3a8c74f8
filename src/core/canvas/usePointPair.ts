import { useState } from 'react';
import type { Point } from '../geometry/point';
import type { Segment } from '../geometry/polyline';
import { findNearestIndex } from './useHandleDrag';

export interface PointPair extends Segment {
  /** Whether the user has set both points. */
  readonly isPlaced: boolean;
  movePoint(index: number, point: Point): void;
  /**
   * Moves the first point that is still at its default position, or else the nearer one. A tap on a
   * point that the user has already set, given as `tappedIndex`, changes nothing.
   */
  placePoint(point: Point, tappedIndex: number | undefined): void;
}

/** Two points that the user sets by dragging or tapping. `initial` is a pair that was set earlier. */
export function usePointPair(defaults: Segment, initial?: Segment): PointPair {
  const [movedPoints, setMovedPoints] = useState([initial?.start, initial?.end]);
  const start = movedPoints[0] ?? defaults.start;
  const end = movedPoints[1] ?? defaults.end;

  const movePoint = (index: number, point: Point) =>
    setMovedPoints((points) => points.map((old, oldIndex) => (oldIndex === index ? point : old)));

  const placePoint = (point: Point, tappedIndex: number | undefined) => {
    if (tappedIndex !== undefined && movedPoints[tappedIndex]) return;
    const unmovedIndex = movedPoints.indexOf(undefined);
    movePoint(unmovedIndex >= 0 ? unmovedIndex : findNearestIndex([start, end], point), point);
  };

  return { start, end, isPlaced: movedPoints.every(Boolean), movePoint, placePoint };
}
