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

/** True when that end of `route` lies on the camera or head-end assigned to it. */
export function isEndAttached(content: PlanContent, route: CableRoute, end: RouteEnd): boolean {
  const device = findAssignedDevice(content, route, end);
  const point = route.points[getEndIndex(route, end)];
  return !!device && !!point && computeDistance(device, point) <= ATTACHMENT_TOLERANCE_PX;
}

/** Applies `patch`. An attached end that gets another device moves to that device. */
export function patchRoute(
  content: PlanContent,
  route: CableRoute,
  patch: Partial<CableRoute>,
): CableRoute {
  const patchedRoute = { ...route, ...patch };
  const points: Point[] = [...patchedRoute.points];
  for (const end of ['start', 'end'] as const) {
    const device = findAssignedDevice(content, patchedRoute, end);
    if (device && isEndAttached(content, route, end)) {
      points[getEndIndex(patchedRoute, end)] = getPosition(device);
    }
  }
  return { ...patchedRoute, points };
}

export function listUncabledCameras({ cameras, routes }: PlanContent): Camera[] {
  const cabledIds = new Set(routes.map(({ cameraId }) => cameraId));
  return cameras.filter(({ id }) => !cabledIds.has(id));
}
