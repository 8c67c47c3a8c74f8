import { createId } from './createId';
import type { PlanDocument } from './planDocument';
import type { ProjectDocument } from './projectDocument';

/** Returns a function that maps each old id to one new id. */
function createIdMapper(): (id: string) => string {
  const newIds = new Map<string, string>();
  return (id) => {
    const newId = newIds.get(id) ?? createId();
    newIds.set(id, newId);
    return newId;
  };
}

/** Moves `document` to `projectId` and gives every child a new id, keeping their references. */
export function reassignIds(document: ProjectDocument, projectId: string): ProjectDocument {
  const mapCameraId = createIdMapper();
  const mapHeadEndId = createIdMapper();

  function reassignPlanIds(source: PlanDocument): PlanDocument {
    const planId = createId();
    const copyEntity = <Entity>(entity: Entity) => ({ ...entity, id: createId(), planId });
    return {
      plan: { ...source.plan, id: planId, projectId },
      cameras: source.cameras.map((camera) => ({ ...camera, id: mapCameraId(camera.id), planId })),
      headEnds: source.headEnds.map((headEnd) => ({
        ...headEnd,
        id: mapHeadEndId(headEnd.id),
        planId,
        upstreamHeadEndId: headEnd.upstreamHeadEndId && mapHeadEndId(headEnd.upstreamHeadEndId),
      })),
      routes: source.routes.map((route) => ({
        ...copyEntity(route),
        cameraId: route.cameraId && mapCameraId(route.cameraId),
        headEndId: route.headEndId && mapHeadEndId(route.headEndId),
        sourceHeadEndId: route.sourceHeadEndId && mapHeadEndId(route.sourceHeadEndId),
      })),
      labels: source.labels.map(copyEntity),
      walls: source.walls.map(copyEntity),
      areas: source.areas.map(copyEntity),
    };
  }

  return {
    ...document,
    project: { ...document.project, id: projectId },
    plans: document.plans.map(reassignPlanIds),
    reportOptions: { ...document.reportOptions, projectId },
  };
}
