import { offsetByBearing } from '../../../core/geometry/angle';
import { computeDistance, type Point } from '../../../core/geometry/point';
import type { PlanDocument } from '../../../core/model/planDocument';
import { ROTATION_HANDLE_DISTANCE_DP } from '../../drawing/markerSizes';
import { findSoleEntity, type IdSet, type PlanEntry } from '../document/entities';
import { TOUCH_RADIUS_DP } from '../document/hitTest';
import { findClosestPoint } from '../document/proximity';
import { getEndIndex, isEndAttached } from '../document/routeEnds';
import {
  getOutline,
  isShapeEntry,
  listInsertionPoints,
  type ShapeEntry,
} from '../document/vertices';

/** A shorter edge has no room for an insertion handle between its vertex handles. */
const MIN_SPLITTABLE_EDGE_DP = 3 * TOUCH_RADIUS_DP;

export type VertexHandle = Point & {
  readonly kind: 'vertex' | 'insertion';
  readonly entry: ShapeEntry;
  readonly vertexIndex: number;
};

export type Handle =
  VertexHandle | (Point & { readonly kind: 'rotation'; readonly entry: PlanEntry<'cameras'> });

/** An attached route end has no handle: it moves with its camera or head-end. */
function listAttachedIndices(document: PlanDocument, { collectionName, entity }: ShapeEntry) {
  if (collectionName !== 'routes') return [];
  return (['start', 'end'] as const)
    .filter((end) => isEndAttached(document, entity, end))
    .map((end) => getEndIndex(entity, end));
}

function listVertexHandles(document: PlanDocument, entry: ShapeEntry, scale: number): Handle[] {
  const outline = getOutline(entry);
  const attachedIndices = listAttachedIndices(document, entry);
  const vertexHandles = outline.vertices
    .map(({ x, y }, vertexIndex): VertexHandle => ({ kind: 'vertex', entry, vertexIndex, x, y }))
    .filter(({ vertexIndex }) => !attachedIndices.includes(vertexIndex));
  const insertionHandles = listInsertionPoints(outline)
    .filter(
      ({ segment }) =>
        computeDistance(segment.start, segment.end) * scale >= MIN_SPLITTABLE_EDGE_DP,
    )
    .map(({ point, vertexIndex }): VertexHandle => ({
      kind: 'insertion',
      entry,
      vertexIndex,
      ...point,
    }));
  return [...vertexHandles, ...insertionHandles];
}

/** Only a selection of one entity has handles. */
export function listHandles(document: PlanDocument, selection: IdSet, scale: number): Handle[] {
  const entry = findSoleEntity(document, selection);
  if (!entry) return [];
  if (entry.collectionName === 'cameras') {
    const { entity } = entry;
    const position = offsetByBearing(
      entity,
      entity.bearingDeg,
      ROTATION_HANDLE_DISTANCE_DP / scale,
    );
    return [{ kind: 'rotation', entry, ...position }];
  }
  return isShapeEntry(entry) ? listVertexHandles(document, entry, scale) : [];
}

export function findHandle(
  point: Point,
  { document, selection, scale }: { document: PlanDocument; selection: IdSet; scale: number },
): Handle | undefined {
  return findClosestPoint(listHandles(document, selection, scale), point, TOUCH_RADIUS_DP / scale);
}
