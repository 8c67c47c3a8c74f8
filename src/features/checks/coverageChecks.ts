import type { PlanDocument } from '../../core/model/planDocument';
import type { ProjectDocument } from '../../core/model/projectDocument';
import { runInSlices, type TaskOptions } from '../../core/services/timeSlicing';
import { sortNaturally } from '../../core/units/naturalOrder';
import { getCoverageScene, hasCoverage } from '../coverage/coverageCache';
import { convertToCoveredPct, isAreaMet } from '../coverage/areaCoverage';
import { getAreaResults } from '../coverage/planCoverage';
import { DORI_LEVELS } from '../optics/doriLevels';
import { createEntityTarget, type Check } from './check';

type CheckedDocument = Pick<ProjectDocument, 'project' | 'plans'>;

function checkAreas(planDocument: PlanDocument, targetHeightM: number): Check[] {
  const unmetResults = getAreaResults(planDocument, targetHeightM).filter(
    (result) => !isAreaMet(result),
  );
  return sortNaturally(unmetResults, ({ area }) => area.name).map(({ area, coveredFraction }) => {
    const levelName = DORI_LEVELS[area.requiredLevel].name;
    return {
      kind: 'areaBelowLevel',
      subject: area.name,
      text: `Only ${convertToCoveredPct(coveredFraction)}% of ${area.name} reaches ${levelName}`,
      target: createEntityTarget(area),
    };
  });
}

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
    checks.push(...checkAreas(planDocument, project.targetHeightM));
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
