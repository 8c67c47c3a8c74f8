import { collectIds } from '../../core/collections/collectIds';
import type { CableRoute } from '../../core/model/cableRoute';
import type { HeadEnd } from '../../core/model/headEnd';
import { formatCount } from '../../core/units/formatCount';
import type { Backup } from './backupFormat';

/** A value, and one sentence for the user about each thing that was changed in it. */
export interface Repaired<Value> {
  readonly value: Value;
  readonly repairs: readonly string[];
}

function removeEntitiesWithoutPlan(backup: Backup): Repaired<Backup> {
  const planIds = collectIds(backup.plans);
  const repairs: string[] = [];
  function filterEntities<Entity extends { planId: string }>(entities: Entity[], noun: string) {
    const remaining = entities.filter(({ planId }) => planIds.has(planId));
    const removedCount = entities.length - remaining.length;
    if (removedCount > 0) {
      repairs.push(`Left out ${formatCount(removedCount, noun)} whose plan is not in the file.`);
    }
    return remaining;
  }
  const value = {
    ...backup,
    cameras: filterEntities(backup.cameras, 'camera'),
    routes: filterEntities(backup.routes, 'cable'),
    headEnds: filterEntities(backup.headEnds, 'head-end'),
    labels: filterEntities(backup.labels, 'label'),
    walls: filterEntities(backup.walls, 'wall'),
    areas: filterEntities(backup.areas, 'area'),
  };
  return { value, repairs };
}

function unassignDanglingRoutes({ routes, cameras, headEnds }: Backup): Repaired<CableRoute[]> {
  const cameraIds = collectIds(cameras);
  const headEndIds = collectIds(headEnds);
  let missingCameraCount = 0;
  let missingHeadEndCount = 0;
  const value = routes.map((route) => {
    const isCameraMissing = route.cameraId !== null && !cameraIds.has(route.cameraId);
    const isHeadEndMissing = route.headEndId !== null && !headEndIds.has(route.headEndId);
    const isSourceMissing = !!route.sourceHeadEndId && !headEndIds.has(route.sourceHeadEndId);
    if (isCameraMissing) missingCameraCount += 1;
    if (isHeadEndMissing || isSourceMissing) missingHeadEndCount += 1;
    return {
      ...route,
      cameraId: isCameraMissing ? null : route.cameraId,
      headEndId: isHeadEndMissing ? null : route.headEndId,
      sourceHeadEndId: isSourceMissing ? undefined : route.sourceHeadEndId,
    };
  });
  const describeRepair = (count: number, noun: string) =>
    count > 0
      ? [`Unassigned ${formatCount(count, 'cable')} whose ${noun} is not in the file.`]
      : [];
  const repairs = [
    ...describeRepair(missingCameraCount, 'camera'),
    ...describeRepair(missingHeadEndCount, 'head-end'),
  ];
  return { value, repairs };
}

/** Walks each upstream chain once, and returns the head-ends at which a chain closes a cycle. */
function findCycleClosingIds(headEnds: readonly HeadEnd[]): Set<string> {
  const upstreamIds = new Map(headEnds.map((headEnd) => [headEnd.id, headEnd.upstreamHeadEndId]));
  const chainStartIds = new Map<string, string>();
  const closingIds = new Set<string>();
  for (const { id: startId } of headEnds) {
    let id: string | undefined = startId;
    while (id !== undefined && !chainStartIds.has(id)) {
      chainStartIds.set(id, startId);
      const upstreamId = upstreamIds.get(id);
      if (upstreamId !== undefined && chainStartIds.get(upstreamId) === startId) closingIds.add(id);
      id = upstreamId;
    }
  }
  return closingIds;
}

function disconnectInvalidUpstreams(headEnds: readonly HeadEnd[]): Repaired<HeadEnd[]> {
  const headEndIds = collectIds(headEnds);
  const closingIds = findCycleClosingIds(headEnds);
  const repairs: string[] = [];
  const value = headEnds.map((headEnd) => {
    const { id, label, upstreamHeadEndId } = headEnd;
    if (upstreamHeadEndId === undefined) return headEnd;
    if (headEndIds.has(upstreamHeadEndId) && !closingIds.has(id)) return headEnd;
    const cause = closingIds.has(id) ? 'led back to itself' : 'is not in the file';
    repairs.push(`Disconnected “${label}” from its upstream head-end, which ${cause}.`);
    return { ...headEnd, upstreamHeadEndId: undefined };
  });
  return { value, repairs };
}

/** Makes every id in `backup` refer to an entity that it contains. */
export function repairReferences(backup: Backup): Repaired<Backup> {
  const attached = removeEntitiesWithoutPlan(backup);
  const routes = unassignDanglingRoutes(attached.value);
  const headEnds = disconnectInvalidUpstreams(attached.value.headEnds);
  return {
    value: { ...attached.value, routes: routes.value, headEnds: headEnds.value },
    repairs: [...attached.repairs, ...routes.repairs, ...headEnds.repairs],
  };
}
