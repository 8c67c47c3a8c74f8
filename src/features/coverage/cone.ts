import type { Point } from '../../core/geometry/point';
import { computeCameraView, type CameraView } from './cameraView';
import type { CoverageCamera } from './coverageCamera';
import { computeFootprint, type Footprint } from './footprint';
import { computeArcStepRad } from './footprintEdges';
import type { CoverageScene } from './scene';
import {
  clipEdge,
  MIN_GAP_WIDTH,
  traceOutline,
  type DirectionRange,
  type Disc,
  type VisibleEdge,
} from './visibility/outline';

/** The footprint at `densityPxPerM`, clipped by walls: one ring per piece, in plan pixels. */
export function computeCone(
  camera: CoverageCamera,
  scene: CoverageScene,
  densityPxPerM: number,
): Point[][] {
  const footprint = computeFootprint(camera, scene.targetHeightM, densityPxPerM);
  if (!footprint) return [];
  return traceCone(computeCameraView(camera, scene, footprint), footprint, scene.pxPerMetre);
}

/** `footprint` is the one that `view` was computed for, or the same camera's at a higher density. */
export function traceCone(view: CameraView, footprint: Footprint, pxPerMetre: number): Point[][] {
  const disc = createDisc(view, footprint, pxPerMetre);
  if (view.nearEdges.length === 0) {
    return [closeAtOrigin(view, traceOutline(view.farEdges, view.range, disc))];
  }
  return groupRangesByPiece(view, listPieceRanges(view, disc)).map((ranges) => {
    const farOutline = traceRanges(view.farEdges, ranges, disc);
    return farOutline.concat(traceRanges(view.nearEdges, ranges, disc).reverse());
  });
}

function traceRanges(
  edges: readonly VisibleEdge[],
  [range, continuation]: readonly DirectionRange[],
  disc: Disc,
): Point[] {
  const outline = traceOutline(edges, range!, disc);
  return continuation ? outline.concat(traceOutline(edges, continuation, disc)) : outline;
}

/** Behind a 360° camera, the last range continues into the first. */
function groupRangesByPiece(view: CameraView, ranges: DirectionRange[]): DirectionRange[][] {
  const pieces = ranges.map((range) => [range]);
  if (!view.isFullCircle || ranges.length < 2) return pieces;
  const gap = ranges[0]!.start - view.range.start + view.range.end - ranges[ranges.length - 1]!.end;
  if (gap < MIN_GAP_WIDTH) pieces[0]!.unshift(...pieces.pop()!);
  return pieces;
}

/** The region between the camera and the near edge of its footprint, clipped by walls. */
export function traceBlindZone(
  view: CameraView,
  footprint: Footprint,
  pxPerMetre: number,
): Point[][] {
  if (view.nearEdges.length === 0) return [];
  const disc = createDisc(view, footprint, pxPerMetre);
  return [closeAtOrigin(view, traceOutline(view.nearEdges, view.range, disc))];
}

function createDisc({ origin }: CameraView, footprint: Footprint, pxPerMetre: number): Disc {
  const radiusPx = footprint.radiusM * pxPerMetre;
  return {
    origin,
    radiusPx,
    radiusPx2: radiusPx * radiusPx,
    arcStepRad: computeArcStepRad(footprint),
  };
}

function closeAtOrigin({ origin, isFullCircle }: CameraView, outline: Point[]): Point[] {
  if (!isFullCircle) outline.push(origin);
  return outline;
}

/** A wall inside the blind zone splits the cone: each piece is a run of rays that get past it. */
function listPieceRanges(view: CameraView, disc: Disc): DirectionRange[] {
  const ranges: DirectionRange[] = [];
  for (const nearEdge of view.nearEdges) {
    const edge = view.entryOccluders.has(nearEdge.occluder) && clipEdge(nearEdge, view.range, disc);
    if (!edge) continue;
    const previous = ranges.length > 0 ? ranges[ranges.length - 1] : undefined;
    if (previous && edge.start - previous.end < MIN_GAP_WIDTH) {
      ranges[ranges.length - 1] = { start: previous.start, end: edge.end };
    } else {
      ranges.push(edge);
    }
  }
  return ranges;
}
