import { collectIds } from '../../../core/collections/collectIds';
import type { Point } from '../../../core/geometry/point';
import type { CableRoute } from '../../../core/model/cableRoute';
import type {
  PlanCollectionName,
  PlanContent,
  PlanDocument,
} from '../../../core/model/planDocument';
import { moveEntities, pickMovedEntities, replaceEntities, updateEntity } from '../document/edits';
import { getPosition, listEntityPoints, type IdSet, type PlanEntry } from '../document/entities';
import { findDevices, findEnclosingAreas, findHits } from '../document/hitTest';
import { findClosestPoint } from '../document/proximity';
import { getEndIndex } from '../document/routeEnds';
import type { SnapSource } from '../document/snapping';
import {
  findShapeError,
  insertVertex,
  isShapeEntry,
  moveVertex,
  type ShapeEntry,
} from '../document/vertices';
import { aimCamera } from './aiming';
import { findHandle, type Handle, type VertexHandle } from './handles';
import { CAMERA_SNAP_SOURCES, MARKER_SNAP_SOURCES, VERTEX_SNAP_SOURCES } from './snapSources';
import type { ToolContext, ToolEffects, ToolEvent } from './tool';

/** A drag that changes existing entities. */
export type Manipulation =
  | {
      readonly kind: 'move';
      /** The entity under the finger; `ids` may hold more. */
      readonly entry: PlanEntry;
      readonly ids: IdSet;
      /** The point of the grabbed entity that snaps. */
      readonly anchor: Point;
      readonly ignoredIds: IdSet;
      readonly movedContent: PlanContent;
    }
  | Handle;

function getSnapSources({ collectionName }: PlanEntry): readonly SnapSource[] {
  if (collectionName === 'labels') return [];
  return collectionName === 'cameras' ? CAMERA_SNAP_SOURCES : MARKER_SNAP_SOURCES;
}

function createMove(entry: PlanEntry, origin: Point, context: ToolContext): Manipulation {
  const { document, selection } = context;
  const ids = selection.has(entry.entity.id) ? selection : collectIds([entry.entity]);
  const movedContent = pickMovedEntities(document, ids);
  return {
    kind: 'move',
    entry,
    ids,
    anchor: getPosition(findClosestPoint(listEntityPoints(entry.entity), origin) ?? origin),
    ignoredIds: new Set([...ids, ...collectIds(movedContent.routes)]),
    movedContent,
  };
}

/** A marker can be grabbed at once. A shape must be selected first, so that dense plans still pan. */
export function findManipulation(origin: Point, context: ToolContext): Manipulation | undefined {
  const handle = findHandle(origin, context);
  if (handle) return handle;

  const { document, selection, scale } = context;
  const hits = findHits(document, origin, scale);
  const isSelected = ({ entity }: PlanEntry) => selection.has(entity.id);
  const entry =
    hits.find(isSelected) ??
    hits.find((hit) => !isShapeEntry(hit)) ??
    findEnclosingAreas(document, origin).find(isSelected);
  return entry && createMove(entry, origin, context);
}

/** As `findManipulation`, for a tool that only edits the collection that it adds to. */
export function findManipulationIn(collectionName: PlanCollectionName) {
  return (origin: Point, context: ToolContext): Manipulation | undefined => {
    const manipulation = findManipulation(origin, context);
    return manipulation?.entry.collectionName === collectionName ? manipulation : undefined;
  };
}

/** Assigns an end of `route` that is dropped on a camera or head-end to that device. */
function attachRouteEnd(
  route: CableRoute,
  vertexIndex: number,
  point: Point,
  context: ToolContext,
) {
  if (route.sourceHeadEndId !== undefined) return undefined;
  const [device] = findDevices(context.document, point, context.scale);
  if (vertexIndex === getEndIndex(route, 'start') && device?.collectionName === 'cameras') {
    return { route: { ...route, cameraId: device.entity.id }, device: device.entity };
  }
  if (vertexIndex === getEndIndex(route, 'end') && device?.collectionName === 'headEnds') {
    return { route: { ...route, headEndId: device.entity.id }, device: device.entity };
  }
  return undefined;
}

function dragVertex(
  { kind, entry, vertexIndex }: VertexHandle,
  point: Point,
  context: ToolContext,
) {
  const attachment =
    kind === 'vertex' && entry.collectionName === 'routes'
      ? attachRouteEnd(entry.entity, vertexIndex, point, context)
      : undefined;
  const snap = attachment
    ? { point: getPosition(attachment.device), key: attachment.device.id }
    : context.snapPoint(point, VERTEX_SNAP_SOURCES, collectIds([entry.entity]));
  const shape: ShapeEntry = attachment
    ? { collectionName: 'routes', entity: attachment.route }
    : entry;
  const vertex = snap?.point ?? point;
  const editedShape = (kind === 'vertex' ? moveVertex : insertVertex)(shape, vertexIndex, vertex);
  return {
    draft: replaceEntities(context.document, [editedShape.entity]),
    snap,
    magnifiedPoint: vertex,
    error: findShapeError(editedShape),
  };
}

type Preview = ToolEffects & { readonly draft: PlanDocument; readonly error?: string };

function previewManipulation(
  manipulation: Manipulation,
  origin: Point,
  point: Point,
  context: ToolContext,
): Preview {
  const followFinger = (start: Point) => ({
    x: start.x + point.x - origin.x,
    y: start.y + point.y - origin.y,
  });
  switch (manipulation.kind) {
    case 'move': {
      const { entry, ids, anchor, ignoredIds, movedContent } = manipulation;
      const snap = context.snapPoint(followFinger(anchor), getSnapSources(entry), ignoredIds);
      const target = snap?.point ?? followFinger(anchor);
      const offset = { x: target.x - anchor.x, y: target.y - anchor.y };
      return {
        draft: moveEntities(context.document, ids, offset, movedContent),
        snap,
        selection: ids,
      };
    }
    case 'rotation': {
      const camera = manipulation.entry.entity;
      const { bearingDeg, snap } = aimCamera(camera, camera, point, context);
      return { draft: updateEntity(context.document, 'cameras', camera.id, { bearingDeg }), snap };
    }
    case 'vertex':
    case 'insertion':
      return dragVertex(manipulation, followFinger(manipulation), context);
  }
}

/** A drag shows a draft; its end commits that draft, unless the result is invalid. */
export function advanceManipulation(
  manipulation: Manipulation,
  event: Extract<ToolEvent, { origin: Point }>,
  context: ToolContext,
): ToolEffects {
  const { error, ...preview } = previewManipulation(
    manipulation,
    event.origin,
    event.point,
    context,
  );
  if (event.type !== 'dragEnd') return preview;
  return error ? { notice: error } : { commit: preview.draft, selection: preview.selection };
}
