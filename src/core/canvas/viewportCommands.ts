import type { Bounds } from '../geometry/bounds';
import { clampNumber } from '../geometry/clamp';
import type { Point } from '../geometry/point';
import {
  computeBoundsCentre,
  computeFitViewport,
  computeUncoveredBounds,
  convertToScreen,
  createConstrainedViewport,
  createViewport,
  type Insets,
  type Viewport,
  type ViewportLimits,
} from './viewport';

/** Each command works within the part of the canvas that its insets leave uncovered. */
export interface CanvasHandle {
  fitBounds(bounds: Bounds): void;
  centerOn(point: Point): void;
  /** Pans by the least distance that makes `point` visible, and returns the new viewport. */
  revealPoint(point: Point): Viewport;
  /** Keeps `point` where it is on the screen. */
  zoomAt(point: Point, factor: number): void;
  getViewport(): Viewport;
  setViewport(viewport: Viewport): void;
}

export function createViewportCommands(
  { getViewport, setViewport }: Pick<CanvasHandle, 'getViewport' | 'setViewport'>,
  limits: ViewportLimits,
  insets: Insets,
): CanvasHandle {
  const uncovered = computeUncoveredBounds(limits.canvasSize, insets);
  const centre = computeBoundsCentre(uncovered);

  const fitBounds = (bounds: Bounds) => {
    const { scale } = computeFitViewport(bounds, limits.canvasSize, insets);
    const limitedScale = Math.min(scale, limits.maxScale);
    setViewport(createViewport(computeBoundsCentre(bounds), centre, limitedScale));
  };

  return {
    getViewport,
    setViewport,
    fitBounds,
    centerOn: (point) => setViewport(createViewport(point, centre, getViewport().scale)),
    revealPoint: (point) => {
      const viewport = getViewport();
      const screenPoint = convertToScreen(point, viewport);
      const target = {
        x: clampNumber(screenPoint.x, uncovered.minX, uncovered.maxX),
        y: clampNumber(screenPoint.y, uncovered.minY, uncovered.maxY),
      };
      const revealingViewport = createViewport(point, target, viewport.scale);
      setViewport(revealingViewport);
      return revealingViewport;
    },
    zoomAt: (point, factor) => {
      const viewport = getViewport();
      const screenPoint = convertToScreen(point, viewport);
      setViewport(createConstrainedViewport(point, screenPoint, viewport.scale * factor, limits));
    },
  };
}
