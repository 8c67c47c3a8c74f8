import { z } from 'zod';
import { groupBy } from '../../core/collections/groupBy';
import { cableRouteSchema } from '../../core/model/cableRoute';
import { cameraSchema } from '../../core/model/camera';
import { coverageAreaSchema } from '../../core/model/coverageArea';
import { headEndSchema } from '../../core/model/headEnd';
import { labelSchema } from '../../core/model/label';
import { planSchema } from '../../core/model/plan';
import { pricingSchema } from '../../core/model/pricing';
import { projectSchema, SCHEMA_VERSION } from '../../core/model/project';
import type { ProjectDocument } from '../../core/model/projectDocument';
import { reportOptionsSchema } from '../../core/model/reportOptions';
import { wallSchema } from '../../core/model/wall';

export const PROJECT_ENTRY_NAME = 'project.json';

/** The content of `project.json`. */
export const backupSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  project: projectSchema,
  plans: z.array(planSchema),
  cameras: z.array(cameraSchema),
  routes: z.array(cableRouteSchema),
  labels: z.array(labelSchema).default([]),
  headEnds: z.array(headEndSchema).default([]),
  walls: z.array(wallSchema).default([]),
  areas: z.array(coverageAreaSchema).default([]),
  reportOptions: reportOptionsSchema.omit({ projectId: true }).prefault({}),
  pricing: pricingSchema.prefault({}),
});

export type Backup = z.infer<typeof backupSchema>;

export function convertToBackup({
  project,
  plans,
  reportOptions,
  pricing,
}: ProjectDocument): Backup {
  return {
    schemaVersion: SCHEMA_VERSION,
    project,
    plans: plans.map(({ plan }) => plan),
    cameras: plans.flatMap(({ cameras }) => cameras),
    routes: plans.flatMap(({ routes }) => routes),
    labels: plans.flatMap(({ labels }) => labels),
    headEnds: plans.flatMap(({ headEnds }) => headEnds),
    walls: plans.flatMap(({ walls }) => walls),
    areas: plans.flatMap(({ areas }) => areas),
    reportOptions,
    pricing,
  };
}

function groupByPlan<Entity extends { planId: string }>(entities: readonly Entity[]) {
  const groups = groupBy(entities, ({ planId }) => planId);
  return (planId: string) => groups.get(planId) ?? [];
}

export function convertToDocument(backup: Backup): ProjectDocument {
  const getCameras = groupByPlan(backup.cameras);
  const getRoutes = groupByPlan(backup.routes);
  const getHeadEnds = groupByPlan(backup.headEnds);
  const getLabels = groupByPlan(backup.labels);
  const getWalls = groupByPlan(backup.walls);
  const getAreas = groupByPlan(backup.areas);
  return {
    project: backup.project,
    plans: [...backup.plans]
      .sort((first, second) => first.order - second.order)
      .map((plan) => ({
        plan,
        cameras: getCameras(plan.id),
        routes: getRoutes(plan.id),
        headEnds: getHeadEnds(plan.id),
        labels: getLabels(plan.id),
        walls: getWalls(plan.id),
        areas: getAreas(plan.id),
      })),
    reportOptions: { ...backup.reportOptions, projectId: backup.project.id },
    pricing: backup.pricing,
  };
}
