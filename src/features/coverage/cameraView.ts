import { convertToRadians } from '../../core/geometry/angle';
import type { Point } from '../../core/geometry/point';
import type { Segment } from '../../core/geometry/polyline';
import type { CoverageCamera } from './coverageCamera';
import { computeHalfAngleRad, type Footprint } from './footprint';
import { listFootprintEdges } from './footprintEdges';
import type { CoverageScene } from './scene';
import { drawSegment } from './visibility/depthBuffer';
import { appendVisibleEdges, type DirectionRange, type VisibleEdge } from './visibility/outline';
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
  readonly farEdges: readonly VisibleEdge[];
  /** Where each ray enters the footprint or, before that, meets a wall. Empty with no blind zone. */
  readonly nearEdges: readonly VisibleEdge[];
  /** The segments in `nearEdges` that are edges of the footprint and not walls. */
  readonly entryEdges: ReadonlySet<Segment | undefined>;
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
  const entryEdges = edges.nearEdges.map(transformEdge);

  const bearingRad = convertToRadians(camera.bearingDeg);
  const halfAngleRad = computeHalfAngleRad(footprint);
  const sector = {
    origin,
    startBearingRad: bearingRad - halfAngleRad,
    endBearingRad: bearingRad + halfAngleRad,
    radiusPx: footprint.radiusM * pxPerMetre,
  };
  const buffers = scanWalls(wallGrid, sector, edges.farEdges.map(transformEdge));

  const farEdges: VisibleEdge[] = [];
  const nearEdges: VisibleEdge[] = [];
  for (const buffer of buffers) {
    appendVisibleEdges(farEdges, buffer);
    if (entryEdges.length === 0) continue;
    for (const edge of entryEdges) drawSegment(buffer, edge);
    appendVisibleEdges(nearEdges, buffer);
  }
  return {
    origin,
    range: { start: buffers[0]?.start ?? 0, end: buffers[buffers.length - 1]?.end ?? 0 },
    isFullCircle: halfAngleRad >= Math.PI,
    farEdges,
    nearEdges,
    entryEdges: new Set(entryEdges),
  };
}

/** True when every ray of `view` ends within `radiusPx`. */
export function isWithinRadius({ farEdges }: CameraView, radiusPx: number): boolean {
  const radiusPx2 = radiusPx * radiusPx;
  return farEdges.every(
    (edge) => edge.startDistancePx2 <= radiusPx2 && edge.endDistancePx2 <= radiusPx2,
  );
}
