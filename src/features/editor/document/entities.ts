import { collectIds } from '../../../core/collections/collectIds';
import type { Point } from '../../../core/geometry/point';
import type { Plan } from '../../../core/model/plan';
import {
  PLAN_COLLECTION_NAMES,
  type PlanCollectionName,
  type PlanContent,
} from '../../../core/model/planDocument';

export type PlanEntity<Name extends PlanCollectionName = PlanCollectionName> =
  PlanContent[Name][number];

/** An entity tagged with its collection, so that a `switch` narrows its type. */
export type PlanEntry<Name extends PlanCollectionName = PlanCollectionName> = {
  [Key in Name]: { readonly collectionName: Key; readonly entity: PlanEntity<Key> };
}[Name];

/** Entity ids are unique across collections. */
export type IdSet = ReadonlySet<string>;
export const NO_IDS: IdSet = new Set();

type LockableLayerName = keyof Plan['layerLocks'];

export const LAYER_BY_COLLECTION: Record<PlanCollectionName, LockableLayerName> = {
  cameras: 'cameras',
  routes: 'cables',
  headEnds: 'cables',
  labels: 'labels',
  walls: 'walls',
  areas: 'areas',
};

export function isVisible(plan: Plan, collectionName: PlanCollectionName): boolean {
  return !plan.hiddenLayers.includes(LAYER_BY_COLLECTION[collectionName]);
}

export function isEditable(plan: Plan, collectionName: PlanCollectionName): boolean {
  return isVisible(plan, collectionName) && !plan.layerLocks[LAYER_BY_COLLECTION[collectionName]];
}

export function listEntities(
  content: PlanContent,
  collectionName: PlanCollectionName,
): readonly PlanEntity[] {
  return content[collectionName];
}

/** Lists the entities of `collectionNames` that satisfy `predicate`, in that order. */
export function listEntries(
  content: PlanContent,
  predicate: (entity: PlanEntity) => boolean,
  collectionNames: readonly PlanCollectionName[] = PLAN_COLLECTION_NAMES,
): PlanEntry[] {
  return collectionNames.flatMap((collectionName) =>
    listEntities(content, collectionName)
      .filter(predicate)
      .map((entity) => ({ collectionName, entity }) as PlanEntry),
  );
}

export function findEntity(content: PlanContent, id: string): PlanEntry | undefined {
  for (const collectionName of PLAN_COLLECTION_NAMES) {
    const entity = listEntities(content, collectionName).find((candidate) => candidate.id === id);
    if (entity) return { collectionName, entity } as PlanEntry;
  }
  return undefined;
}

/** Returns the selected entity when `selection` holds exactly one. */
export function findSoleEntity(content: PlanContent, selection: IdSet): PlanEntry | undefined {
  const [id] = selection;
  return id !== undefined && selection.size === 1 ? findEntity(content, id) : undefined;
}

type CollectionTransform = <Entity extends PlanEntity>(
  entities: readonly Entity[],
  collectionName: PlanCollectionName,
) => readonly Entity[];

/** Applies `transform` to every collection. Whatever it leaves equal keeps its reference. */
export function mapCollections<Content extends PlanContent>(
  content: Content,
  transform: CollectionTransform,
): Content {
  let result = content;
  for (const collectionName of PLAN_COLLECTION_NAMES) {
    const current = listEntities(content, collectionName);
    const next = transform(current, collectionName);
    const isEqual =
      next === current ||
      (next.length === current.length && next.every((entity, index) => entity === current[index]));
    if (!isEqual) result = { ...result, [collectionName]: next };
  }
  return result;
}

export function pickEntities(content: PlanContent, ids: IdSet): PlanContent {
  return mapCollections(content, (entities) => entities.filter(({ id }) => ids.has(id)));
}

export function collectEntryIds(entries: readonly PlanEntry[]): IdSet {
  return collectIds(entries.map(({ entity }) => entity));
}

/** The ids of the entities that `next` appends to `previous` or holds in another version. */
export function collectChangedIds(previous: PlanContent, next: PlanContent): IdSet {
  const changedEntities = PLAN_COLLECTION_NAMES.flatMap((collectionName) => {
    if (previous[collectionName] === next[collectionName]) return [];
    const previousEntities = listEntities(previous, collectionName);
    const nextEntities = listEntities(next, collectionName);
    return nextEntities.filter((entity, index) => entity !== previousEntities[index]);
  });
  return collectIds(changedEntities);
}

export function listEntityPoints(entity: PlanEntity): readonly Point[] {
  return 'points' in entity ? entity.points : [entity];
}

export function getPosition({ x, y }: Point): Point {
  return { x, y };
}
