import {
  computeBoundsCentre,
  computeVisibleBounds,
  createViewport,
  type Size,
  type Viewport,
} from '../../core/canvas/viewport';
import type { PlanDocument } from '../../core/model/planDocument';
import { drawPlan } from './drawPlan';
import type { DrawingPalette } from './palette';
import { computePlanExtent } from './planExtent';
import type { Drawing } from './shapes';

const PADDING = 5;
/** With more cameras a cone is about a pixel wide, and not worth its visibility pass. */
const MAX_CONE_COUNT = 500;

/** A plan without a scale has no cones. */
export function removeCones(document: PlanDocument): PlanDocument {
  return { ...document, plan: { ...document.plan, pxPerMetre: undefined } };
}

export function limitCones(document: PlanDocument): PlanDocument {
  return document.cameras.length > MAX_CONE_COUNT ? removeCones(document) : document;
}

export function drawThumbnail(
  document: PlanDocument,
  size: Size,
  targetHeightM: number,
  palette: DrawingPalette,
): { viewport: Viewport; drawing: Drawing } {
  const extent = computePlanExtent(document, targetHeightM);
  const scale = Math.min(
    (size.width - 2 * PADDING) / (extent.maxX - extent.minX),
    (size.height - 2 * PADDING) / (extent.maxY - extent.minY),
  );
  const centre = { x: size.width / 2, y: size.height / 2 };
  const viewport = createViewport(computeBoundsCentre(extent), centre, scale);
  const visibleBounds = computeVisibleBounds(viewport, size, 0);
  return {
    viewport,
    drawing: drawPlan(document, {
      scale,
      visibleBounds,
      targetHeightM,
      palette,
      detail: 'thumbnail',
    }),
  };
}
