import { convertToRadians } from '../../core/geometry/angle';
import type { Point } from '../../core/geometry/point';
import type { Segment } from '../../core/geometry/polyline';
import type { CoverageCamera } from './coverageCamera';
import { computeHalfAngleRad, type Footprint } from './footprint';
import { listFootprintEdges } from './footprintEdges';
import type { CoverageScene } from './scene';
import { drawSegment, type Span } from './visibility/depthBuffer';
import type { DirectionRange } from './visibility/outline';
import { scanWalls } from './visibility/wallScan';

/**
 * The eye is this far ahead of the camera, so a camera exactly on a wall is on the side that it
 * faces. The far smaller offset to the right decides for a camera that faces along its wall.
 */
const EYE_OFFSET_M: Point = { x: 1e-9, y: 1e-5 };

/** What a camera sees of its footprint. It serves every density whose footprint lies within it. */
export interface CameraView {
  readonly origin: Point;
  readonly range: DirectionRange;
  readonly isFullCircle: boolean;
  /** Where each ray ends: at a wall, or at the far edge of the footprint. */
  readonly farSpans: readonly Span[];
  /** Where each ray enters the footprint or, before that, meets a wall. Empty with no blind zone. */
  readonly nearSpans: readonly Span[];
  /** The segments in `nearSpans` that are edges of the footprint and not walls. */
  readonly nearEdges: ReadonlySet<Segment | undefined>;
}

/** Returns a function from metres (x to the right, y forward) to plan pixels around `origin`. */
function createPlanTransform(origin: Point, bearingDeg: number, pxPerMetre: number) {
  const sinPx = Math.sin(convertToRadians(bearingDeg)) * pxPerMetre;
  const cosPx = Math.cos(convertToRadians(bearingDeg)) * pxPerMetre;
  return ({ x, y }: Point): Point => ({
    x: origin.x + x * cosPx + y * sinPx,
    y: origin.y + x * sinPx - y * cosPx,
  });
}

export function computeEyePoint(camera: CoverageCamera, pxPerMetre: number): Point {
  return createPlanTransform(camera, camera.bearingDeg, pxPerMetre)(EYE_OFFSET_M);
}

export function computeCameraView(
  camera: CoverageCamera,
  { wallGrid, pxPerMetre }: CoverageScene,
  footprint: Footprint,
): CameraView {
  const origin = computeEyePoint(camera, pxPerMetre);
  const transformPoint = createPlanTransform(origin, camera.bearingDeg, pxPerMetre);
  const transformEdge = ({ start, end }: Segment) => ({
    start: transformPoint(start),
    end: transformPoint(end),
  });
  const edges = listFootprintEdges(footprint);
  const nearEdges = edges.nearEdges.map(transformEdge);

  const bearingRad = convertToRadians(camera.bearingDeg);
  const halfAngleRad = computeHalfAngleRad(footprint);
  const sector = {
    origin,
    startBearingRad: bearingRad - halfAngleRad,
    endBearingRad: bearingRad + halfAngleRad,
    radiusPx: footprint.radiusM * pxPerMetre,
  };
  const buffers = scanWalls(wallGrid, sector, edges.farEdges.map(transformEdge));

  let farSpans: Span[] = [];
  let nearSpans: Span[] = [];
  for (const buffer of buffers) {
    farSpans = farSpans.concat(buffer.spans);
    if (nearEdges.length === 0) continue;
    for (const edge of nearEdges) drawSegment(buffer, edge);
    nearSpans = nearSpans.concat(buffer.spans);
  }
  return {
    origin,
    range: { start: farSpans[0]?.start ?? 0, end: farSpans[farSpans.length - 1]?.end ?? 0 },
    isFullCircle: halfAngleRad >= Math.PI,
    farSpans,
    nearSpans,
    nearEdges: new Set(nearEdges),
  };
}
