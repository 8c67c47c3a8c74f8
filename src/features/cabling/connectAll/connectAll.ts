import type { Point } from '../../../core/geometry/point';
import { listSegments } from '../../../core/geometry/polyline';
import type { CableAllowances, CableRoute } from '../../../core/model/cableRoute';
import type { Plan } from '../../../core/model/plan';
import { findPlanDocument, type ProjectDocument } from '../../../core/model/projectDocument';
import { formatCount } from '../../../core/units/formatCount';
import { createRoute } from '../createRoute';
import { selectNetwork } from '../network';
import { assignHeadEnds } from './assignHeadEnds';
import { CableRouter } from './CableRouter';
import { createRoutingFrame } from './routingFrame';

export interface ConnectFailure {
  readonly cameraId: string;
  readonly reason: 'noHeadEnd' | 'noFreePort';
}

export interface ConnectResult {
  /** New routes, to be added to the plan. */
  readonly routes: readonly CableRoute[];
  readonly failures: readonly ConnectFailure[];
}

/** Sizes the wall offsets and turn costs on an uncalibrated plan. It yields no length. */
const ASSUMED_PLAN_SIDE_M = 40;

function getRoutingScale({ pxPerMetre, widthPx, heightPx }: Plan): number {
  return pxPerMetre ?? Math.max(widthPx, heightPx) / ASSUMED_PLAN_SIDE_M;
}

function getPosition({ x, y }: Point): Point {
  return { x, y };
}

/** Routes each camera of the plan that has no cable to the nearest head-end with a free port. */
export function connectAll(
  document: Pick<ProjectDocument, 'plans'>,
  planId: string,
  allowances: CableAllowances,
): ConnectResult {
  const planDocument = findPlanDocument(document, planId);
  if (!planDocument) throw new Error(`planId ${planId} is not in the project`);
  const { plan, cameras, headEnds, routes: existingRoutes, walls } = planDocument;

  const cabledCameraIds = new Set(existingRoutes.map(({ cameraId }) => cameraId));
  const uncabledCameras = cameras.filter(({ id }) => !cabledCameraIds.has(id));
  const wallSegments = walls.flatMap(({ points }) => listSegments(points));
  const frame = createRoutingFrame(wallSegments, getRoutingScale(plan));
  const assignments = assignHeadEnds(uncabledCameras, headEnds, selectNetwork(document), frame);

  const router = new CableRouter(
    wallSegments.map(({ start, end }) => ({
      start: frame.convertToFrame(start),
      end: frame.convertToFrame(end),
    })),
  );
  for (const { points } of existingRoutes) router.addCable(points.map(frame.convertToFrame));

  // The furthest cameras go first, so that their cables become trunks for the nearer ones.
  const routes = assignments.reverse().map(({ camera, headEnd }) => {
    const start = frame.convertToFrame(camera);
    const end = frame.convertToFrame(headEnd);
    const corners = router.findCorners(start, end);
    router.addCable([start, ...corners, end]);
    const points = [getPosition(camera), ...corners.map(frame.convertToPlan), getPosition(headEnd)];
    return createRoute({ planId, points, cameraId: camera.id, headEndId: headEnd.id }, allowances);
  });

  const connectedCameraIds = new Set(routes.map(({ cameraId }) => cameraId));
  const reason = headEnds.length === 0 ? 'noHeadEnd' : 'noFreePort';
  const failures = uncabledCameras
    .filter(({ id }) => !connectedCameraIds.has(id))
    .map(({ id }): ConnectFailure => ({ cameraId: id, reason }));
  return { routes, failures };
}

export function describeConnectResult({ routes, failures }: ConnectResult): string {
  const [failure] = failures;
  if (failure?.reason === 'noHeadEnd') {
    return 'Add a recorder, switch or riser to this plan first.';
  }
  const sentences: string[] = [];
  if (routes.length > 0) sentences.push(`Connected ${formatCount(routes.length, 'camera')}.`);
  if (failure) {
    sentences.push(
      `No free port for ${formatCount(failures.length, 'camera')}: add ports or a switch.`,
    );
  }
  return sentences.join(' ') || 'No camera on this plan needs a cable.';
}
