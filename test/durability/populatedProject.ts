import { listFilePaths, type ProjectDocument } from '../../src/core/model/projectDocument';
import { writeBytes } from '../../src/core/services/fileBytes';
import type { FileStore } from '../../src/core/services/fileStore';
import {
  createArea,
  createCamera,
  createHeadEnd,
  createLabel,
  createPlanDocument,
  createProjectDocument,
  createRoute,
  createWall,
} from '../support/data/factories';
import { createPngBytes } from '../support/data/pngBytes';

/** Two plans with one entity of each type, a plan image and a site photo. */
export function createPopulatedProject(): ProjectDocument {
  return createProjectDocument({
    project: { name: 'Shop' },
    plans: [
      createPlanDocument({
        plan: { source: 'image', imageUri: 'images/ground-floor.png' },
        cameras: [createCamera({ id: 'camera', photoUris: ['images/entrance.png'] })],
        headEnds: [createHeadEnd({ id: 'recorder' })],
        routes: [createRoute({ id: 'route', cameraId: 'camera', headEndId: 'recorder' })],
        labels: [createLabel({ id: 'label' })],
        walls: [createWall({ id: 'wall' })],
        areas: [createArea({ id: 'area' })],
      }),
      createPlanDocument({
        plan: { id: 'plan-2', name: 'First floor' },
        headEnds: [createHeadEnd({ id: 'riser', kind: 'riser', upstreamHeadEndId: 'recorder' })],
      }),
    ],
  });
}

/** Writes a different image to each path that `document` references. */
export async function storeProjectFiles(document: ProjectDocument, fileStore: FileStore) {
  for (const path of listFilePaths(document.plans)) {
    await writeBytes(fileStore, path, createPngBytes({ body: Buffer.from(path) }));
  }
}
