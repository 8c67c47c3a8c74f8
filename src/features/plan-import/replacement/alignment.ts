import { computeDistance, type Point } from '../../../core/geometry/point';
import type { Segment } from '../../../core/geometry/polyline';
import type { ImageSize } from '../../../core/images/imageLayout';
import { PLAN_COLLECTION_NAMES, type PlanDocument } from '../../../core/model/planDocument';
import { transformPlanContent } from '../../../core/model/transformPlanContent';
import type { StoredImage } from '../files/storePreparedImages';

/** Closer points would magnify a small placement error across the whole plan. */
const MIN_POINT_DISTANCE_FRACTION = 0.05;
const SHAPE_TOLERANCE_FRACTION = 0.005;

/** The same two spots on the old plan and on the new image. */
export interface Alignment {
  readonly oldPoints: Segment;
  readonly newPoints: Segment;
}

export function hasEnoughDistance(
  { start, end }: Segment,
  { widthPx, heightPx }: ImageSize,
): boolean {
  return computeDistance(start, end) >= Math.max(widthPx, heightPx) * MIN_POINT_DISTANCE_FRACTION;
}

/** The shift, rotation and uniform scaling that carry the old points onto the new ones. */
export function createPointMapping({ oldPoints, newPoints }: Alignment): (point: Point) => Point {
  const oldX = oldPoints.end.x - oldPoints.start.x;
  const oldY = oldPoints.end.y - oldPoints.start.y;
  const newX = newPoints.end.x - newPoints.start.x;
  const newY = newPoints.end.y - newPoints.start.y;
  const squaredLength = oldX * oldX + oldY * oldY;
  const scaledCosine = (oldX * newX + oldY * newY) / squaredLength;
  const scaledSine = (oldX * newY - oldY * newX) / squaredLength;

  return (point) => {
    const x = point.x - oldPoints.start.x;
    const y = point.y - oldPoints.start.y;
    return {
      x: newPoints.start.x + scaledCosine * x - scaledSine * y,
      y: newPoints.start.y + scaledSine * x + scaledCosine * y,
    };
  };
}

/** Without content, nothing would show a wrong alignment, so the plan is calibrated again instead. */
export function hasContent(document: PlanDocument): boolean {
  return PLAN_COLLECTION_NAMES.some((name) => document[name].length > 0);
}

/** Whether `image` can be a revision of the same sheet, which lines up by its size alone. */
export function hasSameShape(plan: ImageSize, image: ImageSize): boolean {
  const ratio = image.widthPx / image.heightPx / (plan.widthPx / plan.heightPx);
  return Math.abs(ratio - 1) <= SHAPE_TOLERANCE_FRACTION;
}

/**
 * Moves the content and the scale onto `image`, so that every length in metres is unchanged.
 * Without `alignment` the plan is left uncalibrated.
 */
export function replacePlanImage(
  document: PlanDocument,
  image: StoredImage,
  alignment?: Alignment,
): PlanDocument {
  const plan = {
    ...document.plan,
    source: image.source,
    imageUri: image.imageUri,
    widthPx: image.widthPx,
    heightPx: image.heightPx,
    pdfPage: image.pdfPage,
    paperWidthM: image.paperWidthM,
    isStraightened: image.isStraightened,
    pxPerMetre: undefined,
    gridWidthM: undefined,
    gridHeightM: undefined,
  };
  if (!alignment) return { ...document, plan };

  const { oldPoints, newPoints } = alignment;
  const { pxPerMetre } = document.plan;
  const scale =
    computeDistance(newPoints.start, newPoints.end) /
    computeDistance(oldPoints.start, oldPoints.end);
  return {
    ...transformPlanContent(document, createPointMapping(alignment)),
    plan: { ...plan, pxPerMetre: pxPerMetre && pxPerMetre * scale },
  };
}
