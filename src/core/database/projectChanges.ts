import {
  PLAN_COLLECTION_NAMES,
  type PlanCollectionName,
  type PlanDocument,
} from '../model/planDocument';
import type { ProjectDocument } from '../model/projectDocument';
import type { EntityChange, EntityRow } from './entityChange';
import type { TableName } from './schema';

const TABLE_BY_COLLECTION = {
  cameras: 'cameras',
  routes: 'cable_routes',
  headEnds: 'head_ends',
  labels: 'labels',
  walls: 'walls',
  areas: 'coverage_areas',
} as const satisfies Record<PlanCollectionName, TableName>;

type PlanEntity = PlanDocument[PlanCollectionName][number];

function listPlanRows({ plan }: PlanDocument): EntityRow[] {
  const filePaths = plan.imageUri === undefined ? [] : [plan.imageUri];
  return [{ table: 'plans', id: plan.id, entity: plan, projectId: plan.projectId, filePaths }];
}

function listEntityRows(
  planDocument: PlanDocument,
  name: PlanCollectionName,
  other?: PlanDocument,
) {
  const entities: readonly PlanEntity[] = planDocument[name];
  if (entities === other?.[name]) return [];
  const unchangedEntities = new Set<PlanEntity>(other?.[name]);
  return entities
    .filter((entity) => !unchangedEntities.has(entity))
    .map((entity): EntityRow => ({
      table: TABLE_BY_COLLECTION[name],
      id: entity.id,
      entity,
      projectId: planDocument.plan.projectId,
      planId: planDocument.plan.id,
      filePaths: 'photoUris' in entity ? entity.photoUris : undefined,
    }));
}

/** The rows of `document` whose entity is not, by reference, also in `other`. */
function listDifferingRows(document: ProjectDocument | null, other: ProjectDocument | null) {
  if (!document) return [];
  const { project, reportOptions, pricing } = document;
  const id = project.id;
  const rows: EntityRow[] = [];
  if (project !== other?.project) rows.push({ table: 'projects', id, entity: project });
  if (reportOptions !== other?.reportOptions) {
    rows.push({ table: 'report_options', id, entity: reportOptions, projectId: id });
  }
  if (pricing !== other?.pricing) {
    rows.push({ table: 'pricings', id, entity: pricing, projectId: id });
  }

  const otherPlans = new Map(other?.plans.map((entry) => [entry.plan.id, entry]));
  const planRows = document.plans.flatMap((planDocument) => {
    const otherPlan = otherPlans.get(planDocument.plan.id);
    return [
      ...(planDocument.plan === otherPlan?.plan ? [] : listPlanRows(planDocument)),
      ...PLAN_COLLECTION_NAMES.flatMap((name) => listEntityRows(planDocument, name, otherPlan)),
    ];
  });
  return [...rows, ...planRows];
}

function getRowKey({ table, id }: EntityRow): string {
  return `${table}/${id}`;
}

/** The changes that turn the stored `previous` into `next`; null is a project that does not exist. */
export function computeProjectChanges(
  previous: ProjectDocument | null,
  next: ProjectDocument | null,
): EntityChange[] {
  const previousRows = listDifferingRows(previous, next);
  const nextRows = listDifferingRows(next, previous);
  const previousKeys = new Set(previousRows.map(getRowKey));
  const nextKeys = new Set(nextRows.map(getRowKey));
  return [
    ...previousRows
      .filter((row) => !nextKeys.has(getRowKey(row)))
      .map((row): EntityChange => ({ type: 'delete', row })),
    ...nextRows.map((row): EntityChange => ({
      type: previousKeys.has(getRowKey(row)) ? 'update' : 'create',
      row,
    })),
  ];
}
