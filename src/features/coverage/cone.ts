import type { Point } from '../../core/geometry/point';
import { computeCameraView, type CameraView } from './cameraView';
import type { CoverageCamera } from './coverageCamera';
import { computeFootprint, type Footprint } from './footprint';
import { computeArcStepRad } from './footprintEdges';
import type { CoverageScene } from './scene';
import {
  DIRECTION_TOLERANCE,
  findRangeInDisc,
  traceOutline,
  type DirectionRange,
  type Disc,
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
  if (view.nearSpans.length === 0) {
    return [closeAtOrigin(view, traceOutline(view.farSpans, view.range, disc))];
  }
  return listPieceRanges(view, disc.radiusPx).map((range) =>
    traceOutline(view.farSpans, range, disc).concat(
      traceOutline(view.nearSpans, range, disc).reverse(),
    ),
  );
}

/** The region between the camera and the near edge of its footprint, clipped by walls. */
export function traceBlindZone(
  view: CameraView,
  footprint: Footprint,
  pxPerMetre: number,
): Point[][] {
  if (view.nearSpans.length === 0) return [];
  const disc = createDisc(view, footprint, pxPerMetre);
  return [closeAtOrigin(view, traceOutline(view.nearSpans, view.range, disc))];
}

function createDisc({ origin }: CameraView, footprint: Footprint, pxPerMetre: number): Disc {
  const radiusPx = footprint.radiusM * pxPerMetre;
  return { origin, radiusPx, arcStepRad: computeArcStepRad(footprint) };
}

function closeAtOrigin({ origin, isFullCircle }: CameraView, outline: Point[]): Point[] {
  if (!isFullCircle) outline.push(origin);
  return outline;
}

/** A wall inside the blind zone splits the cone: each piece is a run of rays that get past it. */
function listPieceRanges({ nearSpans, nearEdges }: CameraView, radiusPx: number): DirectionRange[] {
  const ranges: DirectionRange[] = [];
  for (const { start, end, occluder } of nearSpans) {
    if (end - start < DIRECTION_TOLERANCE || !nearEdges.has(occluder.segment)) continue;
    const inDisc = findRangeInDisc(occluder, start, end, radiusPx);
    if (!inDisc) continue;
    const previous = ranges[ranges.length - 1];
    if (previous && inDisc.start - previous.end < DIRECTION_TOLERANCE) {
      ranges[ranges.length - 1] = { start: previous.start, end: inDisc.end };
    } else if (inDisc.end - inDisc.start > DIRECTION_TOLERANCE) {
      ranges.push(inDisc);
    }
  }
  return ranges;
}
