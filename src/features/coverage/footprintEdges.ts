import type { Point } from '../../core/geometry/point';
import { listRingEdges } from '../../core/geometry/polygon';
import { listSegments, type Segment } from '../../core/geometry/polyline';
import {
  computeHalfWidthM,
  type Footprint,
  type RingSectorFootprint,
  type TrapezoidFootprint,
} from './footprint';

const MAX_ARC_STEP_RAD = Math.PI / 60;
const MIN_ARC_STEP_RAD = Math.PI / 1800;
/** The gap between an arc and its chords, as a fraction of the footprint's depth. */
const MAX_CHORD_ERROR = 0.0004;

/** The straight edges of a footprint, in metres, with x to the right and y forward. */
export interface FootprintEdges {
  /** Where a ray from the camera enters the footprint. */
  readonly nearEdges: readonly Segment[];
  /** Where it leaves, unless it reaches `radiusM` first. */
  readonly farEdges: readonly Segment[];
}

/** A chord over the angle `step` lies at most `radius * step² / 8` inside its arc. */
export function computeArcStepRad({ nearM, radiusM }: Footprint): number {
  const stepRad = Math.sqrt((8 * MAX_CHORD_ERROR * (radiusM - nearM)) / radiusM);
  return Math.min(MAX_ARC_STEP_RAD, Math.max(MIN_ARC_STEP_RAD, stepRad));
}

export function listFootprintEdges(footprint: Footprint): FootprintEdges {
  return footprint.shape === 'trapezoid'
    ? listTrapezoidEdges(footprint)
    : { nearEdges: listNearArcChords(footprint), farEdges: [] };
}

function listTrapezoidEdges(footprint: TrapezoidFootprint): FootprintEdges {
  const { nearM, farM, radiusM } = footprint;
  const nearHalfWidthM = computeHalfWidthM(footprint, nearM);
  const farHalfWidthM = computeHalfWidthM(footprint, farM);
  const edges = listRingEdges([
    { x: -nearHalfWidthM, y: nearM },
    { x: nearHalfWidthM, y: nearM },
    { x: farHalfWidthM, y: farM },
    { x: -farHalfWidthM, y: farM },
  ]);
  // The ring runs anticlockwise, so the camera is outside the edges that run clockwise around it.
  const nearEdges: Segment[] = [];
  const farEdges: Segment[] = [];
  for (const edge of edges) {
    const cross = edge.start.x * edge.end.y - edge.start.y * edge.end.x;
    const isOutsideDisc = edge.start.y === edge.end.y && Math.abs(edge.start.y) >= radiusM;
    if (cross < 0 && nearM > 0) nearEdges.push(edge);
    else if (cross > 0 && !isOutsideDisc) farEdges.push(edge);
  }
  return { nearEdges, farEdges };
}

function listNearArcChords(footprint: RingSectorFootprint): Segment[] {
  const { nearM, halfAngleRad } = footprint;
  if (nearM <= 0) return [];
  const chordCount = Math.ceil((2 * halfAngleRad) / computeArcStepRad(footprint));
  const points = Array.from({ length: chordCount + 1 }, (_, index): Point => {
    const angleRad = halfAngleRad * ((2 * index) / chordCount - 1);
    return { x: nearM * Math.sin(angleRad), y: nearM * Math.cos(angleRad) };
  });
  return listSegments(points);
}
