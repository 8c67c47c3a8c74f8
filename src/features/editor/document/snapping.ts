import type { Point } from '../../../core/geometry/point';
import { listSegments } from '../../../core/geometry/polyline';
import type { PlanDocument } from '../../../core/model/planDocument';
import type { UnitSystem } from '../../../core/model/settings';
import { METRES_PER_FOOT } from '../../../core/units/length';
import { getPosition, isVisible, type IdSet, type PlanEntity } from './entities';
import { filterNearbyShapes, findClosestPoint, findClosestPointOnSegments } from './proximity';

const SNAP_RADIUS_DP = 12;
const GRID_PITCH_M: Record<UnitSystem, number> = { metric: 0.5, imperial: METRES_PER_FOOT };

export interface SnapTarget {
  readonly point: Point;
  /** Identifies the target; the haptic tap fires when it changes. */
  readonly key: string;
  /** The direction that a camera mounted here should face. */
  readonly bearingDeg?: number;
}

export interface SnapContext {
  readonly document: PlanDocument;
  readonly targetHeightM: number;
  readonly units: UnitSystem;
  /** Screen dp per plan pixel. */
  readonly scale: number;
  /** The entities that are being moved. */
  readonly ignoredIds: IdSet;
}

export type SnapSource = (point: Point, context: SnapContext) => SnapTarget | undefined;

export function getSnapRadiusPx(scale: number): number {
  return SNAP_RADIUS_DP / scale;
}

/** `sources` are in order of preference. */
export function findSnapTarget(
  point: Point,
  sources: readonly SnapSource[],
  context: SnapContext,
): SnapTarget | undefined {
  for (const source of sources) {
    const target = source(point, context);
    if (target) return target;
  }
  return undefined;
}

type ShapeCollectionName = 'routes' | 'walls' | 'areas';

function listNearbyShapes(
  collectionNames: readonly ShapeCollectionName[],
  point: Point,
  { document, scale, ignoredIds }: SnapContext,
) {
  return collectionNames
    .filter((name) => isVisible(document.plan, name))
    .flatMap((name) =>
      filterNearbyShapes<PlanEntity<ShapeCollectionName>>(
        document[name],
        point,
        getSnapRadiusPx(scale),
      ),
    )
    .filter(({ id }) => !ignoredIds.has(id));
}

export const snapToDevice: SnapSource = (point, { document, scale, ignoredIds }) => {
  const devices = (['cameras', 'headEnds'] as const)
    .filter((name) => isVisible(document.plan, name))
    .flatMap((name): readonly PlanEntity<typeof name>[] => document[name])
    .filter(({ id }) => !ignoredIds.has(id));
  const device = findClosestPoint(devices, point, getSnapRadiusPx(scale));
  return device && { point: getPosition(device), key: device.id };
};

export function createVertexSnapSource(
  collectionNames: readonly ShapeCollectionName[],
): SnapSource {
  return (point, context) => {
    const vertices = listNearbyShapes(collectionNames, point, context).flatMap(
      ({ points }) => points,
    );
    const vertex = findClosestPoint(vertices, point, getSnapRadiusPx(context.scale));
    return vertex && { point: vertex, key: `vertex ${vertex.x} ${vertex.y}` };
  };
}

export const snapToVertex = createVertexSnapSource(['routes', 'walls', 'areas']);

export const snapToWall: SnapSource = (point, context) => {
  const segments = listNearbyShapes(['walls'], point, context).flatMap(({ points }) =>
    listSegments(points),
  );
  const wallPoint = findClosestPointOnSegments(segments, point, getSnapRadiusPx(context.scale));
  return wallPoint && { point: wallPoint, key: 'wall' };
};

export const snapToGrid: SnapSource = (point, { document, units, scale }) => {
  const { pxPerMetre } = document.plan;
  if (pxPerMetre === undefined) return undefined;
  const pitchPx = GRID_PITCH_M[units] * pxPerMetre;
  const columnIndex = Math.round(point.x / pitchPx);
  const rowIndex = Math.round(point.y / pitchPx);
  // A grid finer than the snap radius counts as one target, or a drag would vibrate continuously.
  const key = pitchPx < getSnapRadiusPx(scale) ? 'grid' : `grid ${columnIndex} ${rowIndex}`;
  // Adding 0 turns -0 into 0, which is what storage returns.
  return { point: { x: columnIndex * pitchPx + 0, y: rowIndex * pitchPx + 0 }, key };
};
