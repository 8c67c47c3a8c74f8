import { interpolatePoint, isSamePoint, type Point } from '../../../core/geometry/point';
import { listRingEdges } from '../../../core/geometry/polygon';
import { listSegments } from '../../../core/geometry/polyline';
import { findAreaError } from '../../coverage/areaValidation';
import type { PlanEntry } from './entities';

export type ShapeEntry = PlanEntry<'routes' | 'walls' | 'areas'>;

export function isShapeEntry(entry: PlanEntry): entry is ShapeEntry {
  return 'points' in entry.entity;
}

/** The distinct vertices of a shape, whichever way its collection stores a closed one. */
export interface Outline {
  readonly vertices: readonly Point[];
  readonly isClosed: boolean;
}

export function getOutline({ collectionName, entity: { points } }: ShapeEntry): Outline {
  const [first] = points;
  const last = points[points.length - 1];
  const isClosedWall =
    collectionName === 'walls' &&
    points.length > 3 &&
    !!first &&
    !!last &&
    isSamePoint(first, last);
  return isClosedWall
    ? { vertices: points.slice(0, -1), isClosed: true }
    : { vertices: points, isClosed: collectionName === 'areas' };
}

function replaceVertices(entry: ShapeEntry, vertices: readonly Point[]): ShapeEntry {
  const isClosedWall = entry.collectionName === 'walls' && getOutline(entry).isClosed;
  const points = isClosedWall ? [...vertices, ...vertices.slice(0, 1)] : vertices;
  return { ...entry, entity: { ...entry.entity, points } } as ShapeEntry;
}

/** The midpoint of each edge, with the index that a vertex inserted there gets. */
export function listInsertionPoints({ vertices, isClosed }: Outline) {
  return (isClosed ? listRingEdges : listSegments)(vertices).map((segment, edgeIndex) => ({
    segment,
    point: interpolatePoint(segment.start, segment.end, 0.5),
    vertexIndex: edgeIndex + 1,
  }));
}

export function moveVertex(entry: ShapeEntry, vertexIndex: number, point: Point): ShapeEntry {
  const vertices = [...getOutline(entry).vertices];
  vertices[vertexIndex] = point;
  return replaceVertices(entry, vertices);
}

export function insertVertex(entry: ShapeEntry, vertexIndex: number, point: Point): ShapeEntry {
  const vertices = [...getOutline(entry).vertices];
  vertices.splice(vertexIndex, 0, point);
  return replaceVertices(entry, vertices);
}

export function canRemoveVertex(entry: ShapeEntry): boolean {
  const { vertices, isClosed } = getOutline(entry);
  return vertices.length > (isClosed ? 3 : 2);
}

export function removeVertex(entry: ShapeEntry, vertexIndex: number): ShapeEntry {
  const vertices = getOutline(entry).vertices.filter((_, index) => index !== vertexIndex);
  return replaceVertices(entry, vertices);
}

/** Returns the message with which an edit that produced `entry` is refused, if it is invalid. */
export function findShapeError(entry: ShapeEntry): string | undefined {
  if (entry.collectionName === 'areas') return findAreaError(entry.entity.points);
  const [first, ...others] = entry.entity.points;
  const isCollapsed = !first || others.every((point) => isSamePoint(point, first));
  return isCollapsed ? 'Keep the ends apart.' : undefined;
}
