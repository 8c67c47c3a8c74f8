import type { PlanDocument } from '../../core/model/planDocument';
import { drawCaptions } from './captionLayer';
import { drawCones } from './coneLayer';
import { drawCoverageMap, drawSightLines } from './coverageMapLayer';
import { createDrawingContext, type DrawingOptions } from './drawingContext';
import { drawAreas, drawCables, drawWalls } from './lineLayers';
import { drawMarkers, layOutMarkers } from './markerLayer';
import type { Drawing } from './shapes';

/**
 * Turns a plan into shapes for the canvas, thumbnails and the report. The number of paths is
 * constant, whatever the plan holds; the number of texts is bounded by the visible area.
 */
export function drawPlan(document: PlanDocument, options: DrawingOptions): Drawing {
  const context = createDrawingContext(document, options);
  const markers = layOutMarkers(context);
  const captions = drawCaptions(markers, context);
  const markerShapes = drawMarkers(markers, context);
  return {
    planShapes: [
      ...drawCoverageMap(context),
      ...drawCones(context),
      ...drawAreas(context),
      ...drawWalls(context),
      ...drawCables(context),
      ...drawSightLines(context),
    ],
    // Captions keep clear of full-size markers, but not of the dots on a crowded plan.
    screenShapes: markers.isCrowded
      ? [...markerShapes, ...captions.shapes]
      : [...captions.shapes, ...markerShapes],
    omittedCaptionCount: captions.omittedCount,
  };
}

/** `drawPlan(document, options).omittedCaptionCount`, without the cost of the cones and paths. */
export function countOmittedCaptions(document: PlanDocument, options: DrawingOptions): number {
  const context = createDrawingContext(document, options);
  return drawCaptions(layOutMarkers(context), context).omittedCount;
}
