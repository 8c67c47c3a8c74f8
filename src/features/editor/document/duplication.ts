import type { Point } from '../../../core/geometry/point';
import { createId } from '../../../core/model/createId';
import type { HeadEnd } from '../../../core/model/headEnd';
import type { PlanDocument } from '../../../core/model/planDocument';
import { updatePlanDocument, type ProjectDocument } from '../../../core/model/projectDocument';
import { sortNaturally } from '../../../core/units/naturalOrder';
import { getNextHeadEndLabel } from '../../cabling/headEnds';
import { createCameraLabels } from '../../cameras/cameraLabels';
import { duplicateCamera } from '../../cameras/createCamera';
import { addEntities, moveEntities } from './edits';
import { collectChangedIds, getPosition, pickEntities, type IdSet } from './entities';

/** Each label depends on the copies made before it. */
function duplicateHeadEnds(project: ProjectDocument, headEnds: readonly HeadEnd[]) {
  const copiesById = new Map<string, HeadEnd>();
  let projectWithCopies = project;
  for (const headEnd of headEnds) {
    const label = getNextHeadEndLabel(projectWithCopies, headEnd.kind);
    const copy = { ...headEnd, id: createId(), label };
    copiesById.set(headEnd.id, copy);
    projectWithCopies = updatePlanDocument(projectWithCopies, copy.planId, (document) =>
      addEntities(document, { headEnds: [copy] }),
    );
  }
  return copiesById;
}

/** A copied route connects to the copy of its camera or head-end, or else to the original. */
export function duplicateEntities(
  project: ProjectDocument,
  document: PlanDocument,
  ids: IdSet,
  offset: Point,
): { document: PlanDocument; copyIds: IdSet } {
  const originals = pickEntities(document, ids);
  const labels = createCameraLabels(project, originals.cameras.length);
  const cameraCopies = new Map(
    sortNaturally(originals.cameras, ({ label }) => label).map((camera, index) => [
      camera.id,
      duplicateCamera(camera, { label: labels[index] ?? camera.label, ...getPosition(camera) }),
    ]),
  );
  const headEndCopies = duplicateHeadEnds(project, originals.headEnds);
  const assignNewId = <Entity>(entity: Entity) => ({ ...entity, id: createId() });

  const documentWithCopies = addEntities(document, {
    cameras: [...cameraCopies.values()],
    headEnds: [...headEndCopies.values()],
    routes: originals.routes.map((route) => ({
      ...assignNewId(route),
      cameraId: route.cameraId && (cameraCopies.get(route.cameraId)?.id ?? route.cameraId),
      headEndId: route.headEndId && (headEndCopies.get(route.headEndId)?.id ?? route.headEndId),
      // A switch has only one uplink.
      sourceHeadEndId: route.sourceHeadEndId && headEndCopies.get(route.sourceHeadEndId)?.id,
    })),
    labels: originals.labels.map(assignNewId),
    walls: originals.walls.map(assignNewId),
    areas: originals.areas.map(assignNewId),
  });
  const copyIds = collectChangedIds(document, documentWithCopies);
  return { document: moveEntities(documentWithCopies, copyIds, offset), copyIds };
}
