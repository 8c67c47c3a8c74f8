import { isSamePoint, type Point } from '../../../core/geometry/point';
import type { CableRoute } from '../../../core/model/cableRoute';
import type { HeadEnd } from '../../../core/model/headEnd';
import type {
  PlanCollectionName,
  PlanContent,
  PlanDocument,
} from '../../../core/model/planDocument';
import {
  listEntities,
  mapCollections,
  pickEntities,
  type IdSet,
  type PlanEntity,
} from './entities';
import { getSourceId } from './routeEnds';

export function addEntities(document: PlanDocument, additions: Partial<PlanContent>): PlanDocument {
  return mapCollections(document, (entities, collectionName) => {
    const added = additions[collectionName] as typeof entities | undefined;
    return added ? [...entities, ...added] : entities;
  });
}

export function updateEntity<Name extends PlanCollectionName>(
  document: PlanDocument,
  collectionName: Name,
  id: string,
  patch: Partial<PlanEntity<Name>>,
): PlanDocument {
  return mapCollections(document, (entities, name) =>
    name === collectionName
      ? entities.map((entity) => (entity.id === id ? { ...entity, ...patch } : entity))
      : entities,
  );
}

/** Replaces each entity that has a new version in `replacements`. */
export function replaceEntities(
  document: PlanDocument,
  replacements: readonly PlanEntity[],
): PlanDocument {
  const replacementsById = new Map(replacements.map((entity) => [entity.id, entity]));
  return mapCollections(document, (entities) =>
    entities.map((entity) => (replacementsById.get(entity.id) as typeof entity) ?? entity),
  );
}

function translateEntity<Entity extends PlanEntity>(entity: Entity, offset: Point): Entity {
  return 'points' in entity
    ? { ...entity, points: entity.points.map((point) => translatePoint(point, offset)) }
    : { ...entity, ...translatePoint(entity, offset) };
}

function translatePoint(point: Point, offset: Point): Point {
  return { x: point.x + offset.x, y: point.y + offset.y };
}

/** An end that belongs to a camera or head-end moves with it, and only with it. */
function moveRoute(route: CableRoute, ids: IdSet, offset: Point): CableRoute {
  const isStartMoved = ids.has(getSourceId(route) ?? route.id);
  const isEndMoved = ids.has(route.headEndId ?? route.id);
  const isBodyMoved = ids.has(route.id) || (isStartMoved && isEndMoved);
  const lastIndex = route.points.length - 1;
  if (!isStartMoved && !isEndMoved && (!isBodyMoved || lastIndex === 1)) return route;

  const points = route.points.map((point, index) => {
    const isMoved = index === 0 ? isStartMoved : index === lastIndex ? isEndMoved : isBodyMoved;
    return isMoved ? translatePoint(point, offset) : point;
  });
  return { ...route, points };
}

/** The entities in `ids`, and the routes that have an end on one of them. */
export function pickMovedEntities(content: PlanContent, ids: IdSet): PlanContent {
  const routes = content.routes.filter(
    (route) =>
      ids.has(route.id) || ids.has(getSourceId(route) ?? '') || ids.has(route.headEndId ?? ''),
  );
  return { ...pickEntities(content, ids), routes };
}

/** `movedContent` lets a drag pick its entities once instead of once per pointer move. */
export function moveEntities(
  document: PlanDocument,
  ids: IdSet,
  offset: Point,
  movedContent: PlanContent = pickMovedEntities(document, ids),
): PlanDocument {
  if (isSamePoint(offset, { x: 0, y: 0 })) return document;
  return mapCollections(document, (entities, collectionName) => {
    const movedEntities = new Set(listEntities(movedContent, collectionName));
    if (movedEntities.size === 0) return entities;
    return entities.map((entity) => {
      if (!movedEntities.has(entity)) return entity;
      return collectionName === 'routes'
        ? (moveRoute(entity as CableRoute, ids, offset) as typeof entity)
        : translateEntity(entity, offset);
    });
  });
}

function detachRoute(route: CableRoute, deletedIds: IdSet): CableRoute {
  let result = route;
  if (route.cameraId && deletedIds.has(route.cameraId)) result = { ...result, cameraId: null };
  if (route.headEndId && deletedIds.has(route.headEndId)) result = { ...result, headEndId: null };
  if (route.sourceHeadEndId && deletedIds.has(route.sourceHeadEndId)) {
    result = { ...result, sourceHeadEndId: undefined };
  }
  return result;
}

function detachHeadEnd(headEnd: HeadEnd, deletedIds: IdSet): HeadEnd {
  const isUpstreamDeleted = deletedIds.has(headEnd.upstreamHeadEndId ?? '');
  return isUpstreamDeleted ? { ...headEnd, upstreamHeadEndId: undefined } : headEnd;
}

/** Routes and head-ends that remain lose their reference to a deleted camera or head-end. */
export function deleteEntities(document: PlanDocument, ids: IdSet): PlanDocument {
  const remaining = mapCollections(document, (entities) =>
    entities.filter(({ id }) => !ids.has(id)),
  );
  return replaceEntities(remaining, [
    ...remaining.routes.map((route) => detachRoute(route, ids)),
    ...remaining.headEnds.map((headEnd) => detachHeadEnd(headEnd, ids)),
  ]);
}

/** The routes outside `ids` that would lose their camera if `ids` were deleted. */
export function listOrphanedRoutes(document: PlanDocument, ids: IdSet): CableRoute[] {
  return document.routes.filter(
    ({ id, cameraId }) => cameraId !== null && ids.has(cameraId) && !ids.has(id),
  );
}
