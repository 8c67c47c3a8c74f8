import type { ProjectDocument } from '../../core/model/projectDocument';
import { runInSlices, type TaskOptions } from '../../core/services/timeSlicing';
import { sortNaturally } from '../../core/units/naturalOrder';
import { getCoverageScene, hasCoverage } from '../coverage/coverageCache';
import { createEntityTarget, type Check } from './check';

type CheckedDocument = Pick<ProjectDocument, 'project' | 'plans'>;

function* checkCoverage({ project, plans }: CheckedDocument): Generator<number, Check[]> {
  const checks: Check[] = [];
  for (const [planIndex, planDocument] of plans.entries()) {
    const scene = getCoverageScene(planDocument, project.targetHeightM);
    if (!scene) continue;

    for (const camera of sortNaturally(planDocument.cameras, ({ label }) => label)) {
      yield planIndex / plans.length;
      if (hasCoverage(camera, scene)) continue;
      checks.push({
        kind: 'cameraWithoutCoverage',
        subject: camera.label,
        text: `${camera.label} covers nothing: check its height, tilt and direction`,
        target: createEntityTarget(camera),
      });
    }
  }
  return checks;
}

/** Runs in slices, because it computes every cone that is not cached yet. */
export function computeCoverageChecks(
  document: CheckedDocument,
  options?: TaskOptions,
): Promise<Check[]> {
  return runInSlices(checkCoverage(document), options);
}
