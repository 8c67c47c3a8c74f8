import { createId } from './createId';
import type { PlanDocument } from './planDocument';
import { pricingSchema, type Pricing } from './pricing';
import { projectSchema, type Project } from './project';
import { reportOptionsSchema, type ReportOptions } from './reportOptions';

/** Everything that one project stores, as immutable data. */
export interface ProjectDocument {
  readonly project: Project;
  /** Sorted by `plan.order`. */
  readonly plans: readonly PlanDocument[];
  readonly reportOptions: ReportOptions;
  readonly pricing: Pricing;
}

export function createProjectDocument(
  fields: Pick<Project, 'name' | 'client' | 'site'> & Partial<Pick<Project, 'notes'>>,
): ProjectDocument {
  const id = createId();
  const createdAt = new Date().toISOString();
  return {
    project: projectSchema.parse({ ...fields, id, createdAt, updatedAt: createdAt }),
    plans: [],
    reportOptions: reportOptionsSchema.parse({ projectId: id }),
    pricing: pricingSchema.parse({}),
  };
}

export function findPlanDocument(
  document: Pick<ProjectDocument, 'plans'>,
  planId: string,
): PlanDocument | undefined {
  return document.plans.find(({ plan }) => plan.id === planId);
}

/** Throws when `document` has no plan with `planId`. */
export function getPlanDocument(
  document: Pick<ProjectDocument, 'plans'>,
  planId: string,
): PlanDocument {
  const planDocument = findPlanDocument(document, planId);
  if (!planDocument) throw new Error(`planId ${planId} is not in the project`);
  return planDocument;
}

export function countCameras({ plans }: Pick<ProjectDocument, 'plans'>): number {
  return plans.reduce((count, { cameras }) => count + cameras.length, 0);
}

/** Returns `document` itself when `transform` changes nothing. */
export function updatePlanDocument(
  document: ProjectDocument,
  planId: string,
  transform: (planDocument: PlanDocument) => PlanDocument,
): ProjectDocument {
  const current = getPlanDocument(document, planId);
  const next = transform(current);
  if (next === current) return document;
  return { ...document, plans: document.plans.map((entry) => (entry === current ? next : entry)) };
}

/** The paths of the plan images and site photos that `plans` reference. */
export function listFilePaths(plans: readonly Pick<PlanDocument, 'plan' | 'cameras'>[]): string[] {
  return plans.flatMap(({ plan, cameras }) => [
    ...(plan.imageUri === undefined ? [] : [plan.imageUri]),
    ...cameras.flatMap((camera) => camera.photoUris ?? []),
  ]);
}

/** Replaces every file path. A path that `mapPath` maps to undefined is dropped. */
export function mapFilePaths(
  document: ProjectDocument,
  mapPath: (path: string) => string | undefined,
): ProjectDocument {
  const plans = document.plans.map(({ plan, cameras, ...content }) => ({
    ...content,
    plan: plan.imageUri === undefined ? plan : { ...plan, imageUri: mapPath(plan.imageUri) },
    cameras: cameras.map((camera) =>
      camera.photoUris
        ? { ...camera, photoUris: camera.photoUris.flatMap((path) => mapPath(path) ?? []) }
        : camera,
    ),
  }));
  return { ...document, plans };
}
