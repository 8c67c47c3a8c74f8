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
/** With more cameras a cone is a few pixels wide, and not worth its visibility pass. */
const MAX_CONE_COUNT = 60;

export function drawThumbnail(
  planDocument: PlanDocument,
  size: Size,
  targetHeightM: number,
  palette: DrawingPalette,
): { viewport: Viewport; drawing: Drawing } {
  // A plan without a scale has no cones.
  const document =
    planDocument.cameras.length > MAX_CONE_COUNT
      ? { ...planDocument, plan: { ...planDocument.plan, pxPerMetre: undefined } }
      : planDocument;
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
