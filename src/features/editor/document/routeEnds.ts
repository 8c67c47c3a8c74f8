import { computeDistance, type Point } from '../../../core/geometry/point';
import type { CableRoute } from '../../../core/model/cableRoute';
import type { Camera } from '../../../core/model/camera';
import type { PlanContent } from '../../../core/model/planDocument';
import { getPosition } from './entities';

/** Absorbs the rounding error of repeated moves. */
const ATTACHMENT_TOLERANCE_PX = 0.01;

export type RouteEnd = 'start' | 'end';

/** The id of the camera, or of the switch on an uplink, at which `route` starts. */
export function getSourceId(route: CableRoute): string | undefined {
  return route.cameraId ?? route.sourceHeadEndId;
}

function findAssignedDevice(content: PlanContent, route: CableRoute, end: RouteEnd) {
  const deviceId = end === 'start' ? getSourceId(route) : route.headEndId;
  const hasDeviceId = ({ id }: { id: string }) => id === deviceId;
  return content.cameras.find(hasDeviceId) ?? content.headEnds.find(hasDeviceId);
}

export function getEndIndex(route: CableRoute, end: RouteEnd): number {
  return end === 'start' ? 0 : route.points.length - 1;
}

function isOnDevice(point: Point | undefined, device: Point): boolean {
  return !!point && computeDistance(device, point) <= ATTACHMENT_TOLERANCE_PX;
}

/** True when that end of `route` lies on the camera or head-end assigned to it. */
export function isEndAttached(content: PlanContent, route: CableRoute, end: RouteEnd): boolean {
  const device = findAssignedDevice(content, route, end);
  return !!device && isOnDevice(route.points[getEndIndex(route, end)], device);
}

/** Adds a segment at each end of `points` that stops short of its device. */
export function extendPath(
  points: readonly Point[],
  devices: Partial<Record<RouteEnd, Point>>,
): Point[] {
  const { start, end } = devices;
  const extended = [...points];
  if (start && !isOnDevice(points[0], start)) extended.unshift(getPosition(start));
  if (end && !isOnDevice(points[points.length - 1], end)) extended.push(getPosition(end));
  return extended;
}

/** Applies `patch`. An end that gets another device moves to it if attached, or else extends to it. */
export function patchRoute(
  content: PlanContent,
  route: CableRoute,
  patch: Partial<CableRoute>,
): CableRoute {
  let result = { ...route, ...patch };
  for (const end of ['start', 'end'] as const) {
    const device = findAssignedDevice(content, result, end);
    if (!device || device === findAssignedDevice(content, route, end)) continue;
    const points = [...result.points];
    if (isEndAttached(content, route, end)) points[getEndIndex(result, end)] = getPosition(device);
    result = { ...result, points: extendPath(points, { [end]: device }) };
  }
  return result;
}

export function listUncabledCameras({ cameras, routes }: PlanContent): Camera[] {
  const cabledIds = new Set(routes.map(({ cameraId }) => cameraId));
  return cameras.filter(({ id }) => !cabledIds.has(id));
}
