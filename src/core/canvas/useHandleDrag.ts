import { useRef, useState } from 'react';
import { clampNumber } from '../geometry/clamp';
import { computeDistance, type Point } from '../geometry/point';
import type { CanvasPointerHandler } from './canvasPointer';
import type { Size } from './viewport';

const GRAB_RADIUS_DP = 32;

interface HandleDragOptions {
  readonly handles: readonly Point[];
  /** Handles stay inside this size. */
  readonly contentSize: Size;
  readonly onMove: (index: number, point: Point) => void;
  /** `handleIndex` is the handle under the finger, if there is one. */
  readonly onTap?: (point: Point, handleIndex: number | undefined) => void;
}

export function findNearestIndex(points: readonly Point[], target: Point): number {
  const distances = points.map((point) => computeDistance(point, target));
  return distances.indexOf(Math.min(...distances));
}

/** Lets one finger drag any of `handles`, and pan the canvas elsewhere. */
export function useHandleDrag({ handles, contentSize, onMove, onTap }: HandleDragOptions) {
  const drag = useRef<{ index: number; origin: Point; downPoint: Point }>(undefined);
  const [draggedIndex, setDraggedIndex] = useState<number>();

  const clampToContent = ({ x, y }: Point) => ({
    x: clampNumber(x, 0, contentSize.width),
    y: clampNumber(y, 0, contentSize.height),
  });

  const grabHandle = (downPoint: Point, scale: number) => {
    const index = findNearestIndex(handles, downPoint);
    const origin = handles[index];
    const isInReach = origin && computeDistance(origin, downPoint) * scale <= GRAB_RADIUS_DP;
    drag.current = isInReach ? { index, origin, downPoint } : undefined;
    setDraggedIndex(drag.current?.index);
  };

  const handlePointerEvent: CanvasPointerHandler = ({ type, point, scale }) => {
    if (type === 'down') {
      grabHandle(point, scale);
      return drag.current ? undefined : 'pan';
    }
    if (type === 'tap') return onTap?.(clampToContent(point), drag.current?.index);
    if (!drag.current) return;

    const { index, origin, downPoint } = drag.current;
    if (type === 'move') {
      // The handle keeps its offset from the finger, so that grabbing it does not shift it.
      const x = origin.x + point.x - downPoint.x;
      const y = origin.y + point.y - downPoint.y;
      return onMove(index, clampToContent({ x, y }));
    }
    if (type === 'cancel') onMove(index, origin);
    setDraggedIndex(undefined);
  };

  const draggedHandle = draggedIndex === undefined ? undefined : handles[draggedIndex];
  return { draggedHandle, handlePointerEvent };
}
