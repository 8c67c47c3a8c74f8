import { collectIds } from '../../../core/collections/collectIds';
import { isSamePoint, type Point } from '../../../core/geometry/point';
import { computePolylineLength } from '../../../core/geometry/polyline';
import type { HeadEnd } from '../../../core/model/headEnd';
import type { PlanContent } from '../../../core/model/planDocument';
import { createRoute, getRouteDefaults } from '../../cabling/createRoute';
import { getUplinkRefusal } from '../../cabling/network';
import { addEntities } from '../document/edits';
import { getPosition, NO_IDS } from '../document/entities';
import { createLinkedHeadEnd } from '../document/headEndDefaults';
import { findDevices, type DeviceEntry } from '../document/hitTest';
import { extendPath } from '../document/routeEnds';
import type { SnapTarget } from '../document/snapping';
import {
  advanceSketch,
  EMPTY_SKETCH,
  removeLastPoint,
  type PolylineSketch,
} from './polylineSketch';
import { VERTEX_SNAP_SOURCES } from './snapSources';
import type { Tool, ToolContext, ToolStep } from './tool';

/** A finished line, from its camera end to its head-end end, and what was found on each. */
export interface DrawnRoute {
  readonly points: readonly Point[];
  readonly start: Point;
  readonly end: Point;
  readonly cameraId?: string;
  readonly headEndId?: string;
}

export interface CableToolState {
  readonly sketch: PolylineSketch;
  /** Set while the user is asked for the camera or the head-end. */
  readonly drawnRoute?: DrawnRoute;
}

export interface RouteEndsAnswer {
  readonly cameraId: string | null;
  readonly headEndId: string | null;
  /** Creates a head-end of this kind at the end of the route, instead of using `headEndId`. */
  readonly newHeadEndKind?: HeadEnd['kind'];
}

const INITIAL_STATE: CableToolState = { sketch: EMPTY_SKETCH };
/** Keeps rounding error from reversing a line whose two directions are equally long. */
const REVERSAL_MARGIN_PX = 1;

/** A cable attaches to a camera or head-end under the finger even when snapping is off. */
function findCableSnap(point: Point, context: ToolContext): SnapTarget | undefined {
  const [device] = findDevices(context.document, point, context.scale);
  if (device) return { point: getPosition(device.entity), key: device.entity.id };
  return context.snapPoint(point, VERTEX_SNAP_SOURCES);
}

function findDeviceAt(point: Point | undefined, context: ToolContext): DeviceEntry | undefined {
  if (!point) return undefined;
  const devices = findDevices(context.document, point, context.scale);
  return devices.find(({ entity }) => isSamePoint(entity, point));
}

function addRoute(
  fields: Omit<Parameters<typeof createRoute>[0], 'planId'>,
  { document, project, settings }: ToolContext,
  headEnds: readonly HeadEnd[] = [],
): ToolStep<CableToolState> {
  const allowances = getRouteDefaults(project.project, settings);
  const route = createRoute({ planId: document.plan.id, ...fields }, allowances);
  return {
    state: INITIAL_STATE,
    commit: addEntities(document, { routes: [route], headEnds }),
    selection: collectIds([route]),
  };
}

/** An uplink runs from a switch, whichever end it was drawn from. */
function addUplink(sketch: PolylineSketch, first: HeadEnd, last: HeadEnd, context: ToolContext) {
  const isReversed = first.kind !== 'switch' && last.kind === 'switch';
  const [source, target] = isReversed ? [last, first] : [first, last];
  const notice = getUplinkRefusal(context.project, source.id, target.id);
  if (notice) return { state: { sketch: removeLastPoint(sketch) }, notice };
  const points = isReversed ? [...sketch.points].reverse() : sketch.points;
  return addRoute({ points, sourceHeadEndId: source.id, headEndId: target.id }, context);
}

export function finishCable(state: CableToolState, context: ToolContext): ToolStep<CableToolState> {
  const { sketch } = state;
  const [first] = sketch.points;
  const last = sketch.points[sketch.points.length - 1];
  if (!first || !last || sketch.points.length < 2) return { state };

  const firstDevice = findDeviceAt(first, context);
  const lastDevice = findDeviceAt(last, context);
  if (firstDevice?.collectionName === 'headEnds' && lastDevice?.collectionName === 'headEnds') {
    return addUplink(sketch, firstDevice.entity, lastDevice.entity, context);
  }

  const isReversed =
    firstDevice?.collectionName === 'headEnds' ||
    (!firstDevice && lastDevice?.collectionName === 'cameras');
  const [source, target] = isReversed ? [lastDevice, firstDevice] : [firstDevice, lastDevice];
  const [start, end] = isReversed ? [last, first] : [first, last];
  const points = isReversed ? [...sketch.points].reverse() : sketch.points;
  const cameraId = source?.collectionName === 'cameras' ? source.entity.id : undefined;
  const headEndId = target?.collectionName === 'headEnds' ? target.entity.id : undefined;
  const hasCameraChoice = !cameraId && context.document.cameras.length > 0;
  if (headEndId && !hasCameraChoice) return addRoute({ points, cameraId, headEndId }, context);
  return { state: { sketch, drawnRoute: { points, start, end, cameraId, headEndId } } };
}

/** The drawn line, extended to the chosen camera and head-end in the direction that is shorter. */
export function connectDrawnRoute(
  { points }: DrawnRoute,
  { cameraId, headEndId, newHeadEndKind }: RouteEndsAnswer,
  { cameras, headEnds }: PlanContent,
): Point[] {
  const devices = {
    start: cameras.find(({ id }) => id === cameraId),
    end: headEnds.find(({ id }) => id === headEndId),
  };
  const forward = extendPath(points, devices);
  // A new head-end is created at the last vertex, which fixes the direction.
  if (newHeadEndKind) return forward;
  const backward = extendPath([...points].reverse(), devices);
  return computePolylineLength(backward) < computePolylineLength(forward) - REVERSAL_MARGIN_PX
    ? backward
    : forward;
}

export function completeCable(
  state: CableToolState,
  context: ToolContext,
  answer: RouteEndsAnswer,
): ToolStep<CableToolState> {
  if (!state.drawnRoute) return { state };
  const { cameraId, headEndId, newHeadEndKind } = answer;
  const { end } = state.drawnRoute;
  const points = connectDrawnRoute(state.drawnRoute, answer, context.document);
  if (!newHeadEndKind) return addRoute({ points, cameraId, headEndId }, context);
  const planId = context.document.plan.id;
  const headEnd = createLinkedHeadEnd(context.project, { planId, kind: newHeadEndKind, ...end });
  return addRoute({ points, cameraId, headEndId: headEnd.id }, context, [headEnd]);
}

/** True when the last vertex is on a head-end, or on a camera and the first on a head-end. */
function hasReachedDestination({ points }: PolylineSketch, context: ToolContext): boolean {
  const lastDevice = findDeviceAt(points[points.length - 1], context);
  if (points.length < 2 || !lastDevice) return false;
  return [lastDevice, findDeviceAt(points[0], context)].some(
    (device) => device?.collectionName === 'headEnds',
  );
}

export const cableTool: Tool<CableToolState> = {
  collectionName: 'routes',
  initialState: INITIAL_STATE,

  isInProgress: ({ sketch }) => sketch.points.length > 0,

  handleEvent(state, event, context) {
    if (state.drawnRoute) return { state };
    if (event.type === 'tap' && event.isDouble) return finishCable(state, context);

    const { sketch, ...effects } = advanceSketch(state.sketch, event, (point) =>
      findCableSnap(point, context),
    );
    const hasNewVertex = event.type === 'tap' || event.type === 'dragEnd';
    if (hasNewVertex && hasReachedDestination(sketch, context)) {
      return { ...effects, ...finishCable({ sketch }, context) };
    }
    return { state: { sketch }, ...effects, selection: hasNewVertex ? NO_IDS : undefined };
  },

  getHint({ sketch }) {
    if (sketch.points.length === 0) return 'Tap a camera to start its cable';
    return 'Tap each corner, then the recorder';
  },
};
