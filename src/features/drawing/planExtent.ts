import { computeBounds, expandBounds, type Bounds } from '../../core/geometry/bounds';
import type { Point } from '../../core/geometry/point';
import type { PlanDocument } from '../../core/model/planDocument';
import { getCone, getCoverageScene } from '../coverage/coverageCache';

/** The least that is shown around each camera on a grid, so that a lone camera has surroundings. */
const MIN_CAMERA_MARGIN_M = 1;

function listEntityPoints(document: PlanDocument): Point[] {
  const { cameras, headEnds, labels, routes, walls, areas } = document;
  const vertices = [...routes, ...walls, ...areas].flatMap(({ points }) => points);
  return [...cameras, ...headEnds, ...labels, ...vertices];
}

/**
 * The part of a plan that a picture of it shows, in plan pixels: an image's whole sheet, or what is
 * drawn on a grid, with its cones. Entities outside the sheet are always included.
 */
export function computePlanExtent(document: PlanDocument, targetHeightM: number): Bounds {
  const { plan, cameras } = document;
  const points = listEntityPoints(document);
  const scene = getCoverageScene(document, targetHeightM);
  if (plan.imageUri !== undefined || points.length < 2 || !scene) {
    return computeBounds([{ x: 0, y: 0 }, { x: plan.widthPx, y: plan.heightPx }, ...points]);
  }

  const cones = computeBounds(
    cameras.flatMap((camera) => getCone(camera, scene, plan.coneLevel).flat()),
  );
  const entities = expandBounds(computeBounds(points), MIN_CAMERA_MARGIN_M * scene.pxPerMetre);
  return {
    minX: Math.min(entities.minX, Math.max(cones.minX, 0)),
    minY: Math.min(entities.minY, Math.max(cones.minY, 0)),
    maxX: Math.max(entities.maxX, Math.min(cones.maxX, plan.widthPx)),
    maxY: Math.max(entities.maxY, Math.min(cones.maxY, plan.heightPx)),
  };
}
