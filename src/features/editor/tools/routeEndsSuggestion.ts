import { computeDistance, type Point } from '../../../core/geometry/point';
import { findClosestPoint } from '../document/proximity';
import { listUncabledCameras } from '../document/routeEnds';
import type { DrawnRoute, RouteEndsAnswer } from './cableTool';
import type { ToolContext } from './tool';

/** A line that ends this close to a camera or head-end was probably meant for it. */
const NEAR_MISS_RADIUS_DP = 64;

export function sortByDistance<Device extends Point>(
  devices: readonly Device[],
  point: Point,
): Device[] {
  return [...devices].sort(
    (first, second) => computeDistance(first, point) - computeDistance(second, point),
  );
}

/** The likeliest answer, so that most routes are confirmed with one tap. */
export function suggestRouteEnds(
  route: DrawnRoute,
  { document, project, scale }: Pick<ToolContext, 'document' | 'project' | 'scale'>,
): RouteEndsAnswer {
  const radiusPx = NEAR_MISS_RADIUS_DP / scale;
  const cameraId =
    route.cameraId ??
    findClosestPoint(listUncabledCameras(document), route.start, radiusPx)?.id ??
    null;
  const headEndId = route.headEndId ?? findClosestPoint(document.headEnds, route.end, radiusPx)?.id;
  if (headEndId) return { cameraId, headEndId };
  const hasRecorder = project.plans.some(({ headEnds }) =>
    headEnds.some(({ kind }) => kind === 'recorder'),
  );
  return { cameraId, headEndId: null, newHeadEndKind: hasRecorder ? 'switch' : 'recorder' };
}
