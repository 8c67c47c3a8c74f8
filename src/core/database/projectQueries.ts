import type { Plan } from '../model/plan';
import type { PlanDocument } from '../model/planDocument';
import type { ProjectDocument } from '../model/projectDocument';
import type { EntityDatabase } from './entityDatabase';

export interface ProjectSummary {
  readonly planCount: number;
  readonly cameraCount: number;
  readonly firstPlan?: PlanDocument;
}

async function readSortedPlans(database: EntityDatabase, projectId: string): Promise<Plan[]> {
  const plans = await database.readEntities('plans', { project_id: projectId });
  return plans.sort((first, second) => first.order - second.order);
}

async function readPlanDocument(database: EntityDatabase, plan: Plan): Promise<PlanDocument> {
  const filter = { plan_id: plan.id };
  const [cameras, routes, headEnds, labels, walls, areas] = await Promise.all([
    database.readEntities('cameras', filter),
    database.readEntities('cable_routes', filter),
    database.readEntities('head_ends', filter),
    database.readEntities('labels', filter),
    database.readEntities('walls', filter),
    database.readEntities('coverage_areas', filter),
  ]);
  return { plan, cameras, routes, headEnds, labels, walls, areas };
}

export function readProjectDocument(
  database: EntityDatabase,
  projectId: string,
): Promise<ProjectDocument> {
  return database.readConsistently(async () => {
    const [[project], [reportOptions], [pricing], plans] = await Promise.all([
      database.readEntities('projects', { id: projectId }),
      database.readEntities('report_options', { id: projectId }),
      database.readEntities('pricings', { id: projectId }),
      readSortedPlans(database, projectId),
    ]);
    if (!project || !reportOptions || !pricing) {
      throw new Error(`projectId ${projectId} is not in the database`);
    }
    const planDocuments = await Promise.all(plans.map((plan) => readPlanDocument(database, plan)));
    return { project, plans: planDocuments, reportOptions, pricing };
  });
}

export async function readProjectSummary(
  database: EntityDatabase,
  projectId: string,
): Promise<ProjectSummary> {
  const [plans, cameraCount] = await Promise.all([
    readSortedPlans(database, projectId),
    database.countRows('cameras', { project_id: projectId }),
  ]);
  const firstPlan = plans[0] && (await readPlanDocument(database, plans[0]));
  return { planCount: plans.length, cameraCount, firstPlan };
}
