import { computeDistance, type Point } from '../../../core/geometry/point';
import { computeSignedArea, isPointInRing, listRingEdges } from '../../../core/geometry/polygon';
import { listSegments } from '../../../core/geometry/polyline';
import type { Label } from '../../../core/model/label';
import {
  PLAN_COLLECTION_NAMES,
  type PlanCollectionName,
  type PlanDocument,
} from '../../../core/model/planDocument';
import { measureLabel } from '../../drawing/markerSizes';
import {
  collectEntryIds,
  isEditable,
  isVisible,
  listEntityPoints,
  listEntries,
  type IdSet,
  type PlanEntity,
  type PlanEntry,
} from './entities';
import { filterNearbyShapes, findClosestPointOnSegments } from './proximity';

/** Half of the minimum touch target. */
export const TOUCH_RADIUS_DP = 22;
const LINE_TOUCH_RADIUS_DP = 14;

export type DeviceEntry = PlanEntry<'cameras' | 'headEnds'>;

/** The visible cameras and head-ends under `point`, locked or not, closest first. */
export function findDevices(document: PlanDocument, point: Point, scale: number): DeviceEntry[] {
  const radiusPx = TOUCH_RADIUS_DP / scale;
  const isNear = (device: Point) => computeDistance(device, point) <= radiusPx;
  const entries: DeviceEntry[] = [
    ...document.cameras
      .filter(isNear)
      .map((entity) => ({ collectionName: 'cameras', entity }) as const),
    ...document.headEnds
      .filter(isNear)
      .map((entity) => ({ collectionName: 'headEnds', entity }) as const),
  ];
  return entries
    .filter(({ collectionName }) => isVisible(document.plan, collectionName))
    .sort(
      (first, second) =>
        computeDistance(first.entity, point) - computeDistance(second.entity, point),
    );
}

function isLabelHit(label: Label, point: Point, scale: number): boolean {
  const { width, height } = measureLabel(label.text);
  return (
    Math.abs(point.x - label.x) * scale <= Math.max(width / 2, TOUCH_RADIUS_DP) &&
    Math.abs(point.y - label.y) * scale <= Math.max(height / 2, TOUCH_RADIUS_DP)
  );
}

function findLines(document: PlanDocument, point: Point, scale: number): PlanEntry[] {
  const radiusPx = LINE_TOUCH_RADIUS_DP / scale;
  const hits = (['routes', 'walls', 'areas'] as const).flatMap((collectionName) =>
    filterNearbyShapes<(typeof document)[typeof collectionName][number]>(
      document[collectionName],
      point,
      radiusPx,
    ).flatMap((entity) => {
      const segments = (collectionName === 'areas' ? listRingEdges : listSegments)(entity.points);
      const closestPoint = findClosestPointOnSegments(segments, point, radiusPx);
      if (!closestPoint) return [];
      const entry = { collectionName, entity } as PlanEntry;
      return [{ entry, distancePx: computeDistance(closestPoint, point) }];
    }),
  );
  return hits
    .sort((first, second) => first.distancePx - second.distancePx)
    .map(({ entry }) => entry);
}

/** The editable areas that contain `point`, smallest first. */
export function findEnclosingAreas(document: PlanDocument, point: Point): PlanEntry<'areas'>[] {
  if (!isEditable(document.plan, 'areas')) return [];
  const getSize = (points: readonly Point[]) => Math.abs(computeSignedArea(points));
  return document.areas
    .filter(({ points }) => isPointInRing(point, points))
    .sort((first, second) => getSize(first.points) - getSize(second.points))
    .map((entity) => ({ collectionName: 'areas', entity }));
}

/** The editable markers under `point` or, if there are none, the editable lines. Best first. */
export function findHits(document: PlanDocument, point: Point, scale: number): PlanEntry[] {
  const isEntryEditable = ({ collectionName }: PlanEntry) =>
    isEditable(document.plan, collectionName);
  const labels = document.labels
    .filter((label) => isLabelHit(label, point, scale))
    .map((entity) => ({ collectionName: 'labels', entity }) as const);
  const markers = [...findDevices(document, point, scale), ...labels];
  // A locked marker still covers the lines that end under it.
  const isCovered = markers.some(({ collectionName }) => isVisible(document.plan, collectionName));
  return (isCovered ? markers : findLines(document, point, scale)).filter(isEntryEditable);
}

export function findHitIn(
  collectionName: PlanCollectionName,
  point: Point,
  { document, scale }: { document: PlanDocument; scale: number },
): PlanEntity | undefined {
  return findHits(document, point, scale).find((hit) => hit.collectionName === collectionName)
    ?.entity;
}

/** The editable entities that lie wholly inside `ring`. */
export function findEnclosedIds(document: PlanDocument, ring: readonly Point[]): IdSet {
  const entries = listEntries(
    document,
    (entity) => listEntityPoints(entity).every((point) => isPointInRing(point, ring)),
    PLAN_COLLECTION_NAMES.filter((collectionName) => isEditable(document.plan, collectionName)),
  );
  return collectEntryIds(entries);
}
