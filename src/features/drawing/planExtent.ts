import { computeBounds, expandBounds, type Bounds } from '../../core/geometry/bounds';
import type { Point } from '../../core/geometry/point';
import type { PlanDocument } from '../../core/model/planDocument';
import { getCone, getCoverageScene } from '../coverage/coverageCache';

const MARGIN_M = 1;
/** A smaller gain from cropping does not justify cutting through the building's outer walls. */
const MIN_CROP_MAGNIFICATION = 1.5;

function listEntityPoints(document: PlanDocument): Point[] {
  const { cameras, headEnds, labels, routes, walls, areas } = document;
  const vertices = [...routes, ...walls, ...areas].flatMap(({ points }) => points);
  return [...cameras, ...headEnds, ...labels, ...vertices];
}

export function computeSheetExtent(document: PlanDocument): Bounds {
  const { widthPx, heightPx } = document.plan;
  return computeBounds([
    { x: 0, y: 0 },
    { x: widthPx, y: heightPx },
    ...listEntityPoints(document),
  ]);
}

/**
 * The part of a plan that a picture of it shows, in plan pixels: an image's whole sheet, or what is
 * drawn on a grid. Entities outside the sheet are always included.
 */
export function computePlanExtent(document: PlanDocument, targetHeightM: number): Bounds {
  return document.plan.imageUri === undefined
    ? computeDrawnExtent(document, targetHeightM)
    : computeSheetExtent(document);
}

/** The bounds of the entities and their cones; the whole sheet when too little is drawn. */
export function computeDrawnExtent(document: PlanDocument, targetHeightM: number): Bounds {
  const { plan, cameras } = document;
  const points = listEntityPoints(document);
  const scene = getCoverageScene(document, targetHeightM);
  if (points.length < 2 || !scene) return computeSheetExtent(document);

  const cones = computeBounds(
    cameras.flatMap((camera) => getCone(camera, scene, plan.coneLevel).flat()),
  );
  const entities = expandBounds(computeBounds(points), MARGIN_M * scene.pxPerMetre);
  return {
    minX: Math.min(entities.minX, Math.max(cones.minX, 0)),
    minY: Math.min(entities.minY, Math.max(cones.minY, 0)),
    maxX: Math.max(entities.maxX, Math.min(cones.maxX, plan.widthPx)),
    maxY: Math.max(entities.maxY, Math.min(cones.maxY, plan.heightPx)),
  };
}

/** What is drawn where that is a small part of the plan, and otherwise the whole plan. */
export function computeIllustrationExtent(document: PlanDocument, targetHeightM: number): Bounds {
  const whole = computePlanExtent(document, targetHeightM);
  const drawn = computeDrawnExtent(document, targetHeightM);
  const magnification = Math.min(
    (whole.maxX - whole.minX) / (drawn.maxX - drawn.minX),
    (whole.maxY - whole.minY) / (drawn.maxY - drawn.minY),
  );
  return magnification < MIN_CROP_MAGNIFICATION ? whole : drawn;
}
