import { isPointInBounds, type Bounds } from '../geometry/bounds';
import { clampNumber } from '../geometry/clamp';
import type { Point } from '../geometry/point';
import {
  computeBoundsCentre,
  computeFitViewport,
  computeUncoveredBounds,
  convertToPlan,
  convertToScreen,
  createBoundsOfSize,
  createConstrainedViewport,
  createViewport,
  type Insets,
  type Viewport,
  type ViewportLimits,
} from './viewport';

/** Each command works within the part of the canvas that its insets leave uncovered. */
export interface CanvasHandle {
  fitContent(): void;
  fitBounds(bounds: Bounds): void;
  centerOn(point: Point): void;
  /** Pans by the least distance that makes `point` visible. */
  revealPoint(point: Point): void;
  zoomBy(factor: number): void;
  getViewport(): Viewport;
}

interface ViewportStore {
  getViewport(): Viewport;
  setViewport(viewport: Viewport): void;
}

export function createViewportCommands(
  { getViewport, setViewport }: ViewportStore,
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
    fitBounds,
    fitContent: () => fitBounds(createBoundsOfSize(limits.contentSize)),
    centerOn: (point) => setViewport(createViewport(point, centre, getViewport().scale)),
    revealPoint: (point) => {
      const viewport = getViewport();
      const screenPoint = convertToScreen(point, viewport);
      if (isPointInBounds(screenPoint, uncovered)) return;
      const target = {
        x: clampNumber(screenPoint.x, uncovered.minX, uncovered.maxX),
        y: clampNumber(screenPoint.y, uncovered.minY, uncovered.maxY),
      };
      setViewport(createViewport(point, target, viewport.scale));
    },
    zoomBy: (factor) => {
      const viewport = getViewport();
      const planCentre = convertToPlan(centre, viewport);
      setViewport(createConstrainedViewport(planCentre, centre, viewport.scale * factor, limits));
    },
  };
}
