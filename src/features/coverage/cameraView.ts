import { convertToRadians } from '../../core/geometry/angle';
import { computeBounds, expandBounds } from '../../core/geometry/bounds';
import { computeDistance, type Point } from '../../core/geometry/point';
import { findClosestPointOnSegment, type Segment } from '../../core/geometry/polyline';
import type { CoverageCamera } from './coverageCamera';
import { computeHalfAngleRad, type Footprint } from './footprint';
import { listFootprintEdges } from './footprintEdges';
import type { CoverageScene } from './scene';
import {
  createDepthBuffer,
  drawSegment,
  findMaxDepth,
  insertOccluder,
  type DepthBuffer,
  type Occluder,
} from './visibility/depthBuffer';
import { appendVisibleEdges, type DirectionRange, type VisibleEdge } from './visibility/outline';
import { listSegmentsNear } from './visibility/wallGrid';
import { scanWalls } from './visibility/wallScan';

const ON_WALL_TOLERANCE_M = 1e-7;
/**
 * A camera on a wall looks from this far ahead, so it is on the side that it faces. The far smaller
 * offset to the right decides for a camera that faces along its wall.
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
  /** The occluders in `nearEdges` that are edges of the footprint and not walls. */
  readonly entryOccluders: ReadonlySet<Occluder>;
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

/** Where the rays of `camera` start. */
export function computeEyePoint(camera: CoverageCamera, scene: CoverageScene): Point {
  const position = { x: camera.x, y: camera.y };
  const tolerancePx = ON_WALL_TOLERANCE_M * scene.pxPerMetre;
  const bounds = expandBounds(computeBounds([position]), tolerancePx);
  const isOnWall = listSegmentsNear(scene.wallGrid, bounds).some(
    (wall) => computeDistance(position, findClosestPointOnSegment(position, wall)) <= tolerancePx,
  );
  if (!isOnWall) return position;
  return createPlanTransform(position, camera.bearingDeg, scene.pxPerMetre)(EYE_OFFSET_M);
}

export function computeCameraView(
  camera: CoverageCamera,
  scene: CoverageScene,
  footprint: Footprint,
): CameraView {
  const { wallGrid, pxPerMetre } = scene;
  const origin = computeEyePoint(camera, scene);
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
  for (const buffer of buffers) appendVisibleEdges(farEdges, buffer);
  const { nearEdges, entryOccluders } = findNearEdges(
    buffers,
    farEdges,
    entryEdges,
    sector.radiusPx,
  );
  return {
    origin,
    range: { start: buffers[0]?.start ?? 0, end: buffers[buffers.length - 1]?.end ?? 0 },
    isFullCircle: halfAngleRad >= Math.PI,
    farEdges,
    nearEdges,
    entryOccluders,
  };
}

/** The footprint's `entryEdges`, except where one of `farEdges` is nearer. */
function findNearEdges(
  buffers: readonly DepthBuffer[],
  farEdges: readonly VisibleEdge[],
  entryEdges: readonly Segment[],
  radiusPx: number,
): Pick<CameraView, 'nearEdges' | 'entryOccluders'> {
  const nearEdges: VisibleEdge[] = [];
  const entryOccluders = new Set<Occluder>();
  if (entryEdges.length === 0) return { nearEdges, entryOccluders };
  for (const { origin, quadrant, start, end } of buffers) {
    const buffer = createDepthBuffer(origin, quadrant, start, end, radiusPx);
    for (const edge of entryEdges) drawSegment(buffer, edge.start, edge.end);
    for (const { occluder } of buffer.spans) entryOccluders.add(occluder);
    // Distance is at most √2 times depth, so an edge with both ends further out is behind them all.
    const maxDistancePx2 = 2 * findMaxDepth(buffer) ** 2;
    for (let index = 0; index < farEdges.length; index += 1) {
      const edge = farEdges[index]!;
      const isNear = edge.startDistancePx2 < maxDistancePx2 || edge.endDistancePx2 < maxDistancePx2;
      if (isNear && edge.occluder.quadrant === quadrant) {
        insertOccluder(buffer.spans, edge.start, edge.end, edge.occluder);
      }
    }
    appendVisibleEdges(nearEdges, buffer);
  }
  return { nearEdges, entryOccluders };
}

/** True when every ray of `view` ends within `radiusPx`. */
export function isWithinRadius({ farEdges }: CameraView, radiusPx: number): boolean {
  const radiusPx2 = radiusPx * radiusPx;
  return farEdges.every(
    (edge) => edge.startDistancePx2 <= radiusPx2 && edge.endDistancePx2 <= radiusPx2,
  );
}
