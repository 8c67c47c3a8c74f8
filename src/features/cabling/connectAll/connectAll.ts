import { listSegments } from '../../../core/geometry/polyline';
import type { CableAllowances, CableRoute } from '../../../core/model/cableRoute';
import type { HeadEnd } from '../../../core/model/headEnd';
import type { PlanContent } from '../../../core/model/planDocument';
import type { Plan } from '../../../core/model/plan';
import { getPlanDocument, type ProjectDocument } from '../../../core/model/projectDocument';
import { formatCount } from '../../../core/units/formatCount';
import { FIBRE_CABLE_TYPE_NAME, inferMedium } from '../cableTypes';
import { createRoute } from '../createRoute';
import { computeRiserLengthM, selectNetwork, traceCablePath, type Network } from '../network';
import { computeRouteLength, getLengthStatus } from '../routeLength';
import { assignHeadEnds, canTakeUplink } from './assignHeadEnds';
import { routeCables } from './routeCables';
import { createRoutingFrame } from './routingFrame';

interface ConnectFailure {
  readonly cameraId: string;
  readonly reason: 'noHeadEnd' | 'noFreePort';
}

export interface ConnectResult {
  /** New routes, to be added to the plan. */
  readonly routes: readonly CableRoute[];
  readonly failures: readonly ConnectFailure[];
  /** Switches whose destination has no free port. */
  readonly unlinkedSwitchCount: number;
}

/** Sizes the wall offsets and turn costs on an uncalibrated plan. It yields no length. */
const ASSUMED_PLAN_SIDE_M = 40;

function getRoutingScale({ pxPerMetre, widthPx, heightPx }: Plan): number {
  return pxPerMetre ?? Math.max(widthPx, heightPx) / ASSUMED_PLAN_SIDE_M;
}

/** An uplink carries no power, so it can be fibre where twisted pair would be too long. */
function applyUplinkCableType(
  uplink: CableRoute,
  { pxPerMetre }: Plan,
  network: Network,
): CableRoute {
  const riserM = computeRiserLengthM(traceCablePath(network, uplink.headEndId));
  const length = computeRouteLength(uplink, { pxPerMetre, riserM });
  const isTooLong = getLengthStatus(length, inferMedium(uplink.cableType)) === 'warning';
  return isTooLong ? { ...uplink, cableType: FIBRE_CABLE_TYPE_NAME } : uplink;
}

function countUplinks(routes: readonly CableRoute[]): number {
  return routes.filter(({ sourceHeadEndId }) => sourceHeadEndId !== undefined).length;
}

/** The switches without an uplink cable for which their plan holds a destination. */
export function listLinkableSwitches(
  { headEnds }: Pick<PlanContent, 'headEnds'>,
  network: Network,
): HeadEnd[] {
  return headEnds.filter(
    ({ id, kind }) =>
      kind === 'switch' &&
      !network.uplinksById.has(id) &&
      headEnds.some((headEnd) => canTakeUplink(network, id, headEnd)),
  );
}

/**
 * Routes each camera of the plan that has no cable to the nearest head-end with a free port, and
 * each switch that has no uplink cable to its upstream or the nearest recorder.
 */
export function connectAll(
  document: Pick<ProjectDocument, 'plans'>,
  planId: string,
  allowances: CableAllowances,
): ConnectResult {
  const planDocument = getPlanDocument(document, planId);
  const { plan, cameras, headEnds, routes: existingRoutes, walls } = planDocument;

  const cabledCameraIds = new Set(existingRoutes.map(({ cameraId }) => cameraId));
  const uncabledCameras = cameras.filter(({ id }) => !cabledCameraIds.has(id));
  const network = selectNetwork(document);
  const switches = listLinkableSwitches(planDocument, network);
  const wallSegments = walls.flatMap(({ points }) => listSegments(points));
  const frame = createRoutingFrame(wallSegments, getRoutingScale(plan));
  const devices = { cameras: uncabledCameras, switches, headEnds };
  // Uplinks and the furthest cameras go first, so that their cables become trunks for the others.
  const assignments = assignHeadEnds(devices, network, frame).reverse();

  const routes = routeCables(assignments, planDocument, frame).map(
    ({ source, headEnd, points }) => {
      const path = { planId, points, headEndId: headEnd.id };
      if (!('kind' in source)) return createRoute({ ...path, cameraId: source.id }, allowances);
      const uplink = createRoute({ ...path, sourceHeadEndId: source.id }, allowances);
      return applyUplinkCableType(uplink, plan, network);
    },
  );

  const connectedCameraIds = new Set(routes.map(({ cameraId }) => cameraId));
  const reason = headEnds.length === 0 ? 'noHeadEnd' : 'noFreePort';
  const failures = uncabledCameras
    .filter(({ id }) => !connectedCameraIds.has(id))
    .map(({ id }): ConnectFailure => ({ cameraId: id, reason }));
  return { routes, failures, unlinkedSwitchCount: switches.length - countUplinks(routes) };
}

/** "3 cameras and 1 switch", or an empty string for no devices. */
function formatDeviceCounts(cameraCount: number, switchCount: number): string {
  const countTexts = [
    cameraCount > 0 && formatCount(cameraCount, 'camera'),
    switchCount > 0 && formatCount(switchCount, 'switch', 'switches'),
  ];
  return countTexts.filter(Boolean).join(' and ');
}

export function describeConnectResult({
  routes,
  failures,
  unlinkedSwitchCount,
}: ConnectResult): string {
  if (failures[0]?.reason === 'noHeadEnd') {
    return 'Add a recorder, switch or riser to this plan first.';
  }
  const uplinkCount = countUplinks(routes);
  const connectedText = formatDeviceCounts(routes.length - uplinkCount, uplinkCount);
  const failedText = formatDeviceCounts(failures.length, unlinkedSwitchCount);
  const sentences = [
    connectedText && `Connected ${connectedText}.`,
    failedText && `No free port for ${failedText}: add ports or a switch.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'Nothing on this plan needs a cable.';
}
