import { computeBounds } from '../../core/geometry/bounds';
import type { Camera } from '../../core/model/camera';
import { computeAreaCoverage, type AreaCoverage } from '../coverage/areaCoverage';
import { filterCamerasReaching } from '../coverage/coverageCache';
import type { FootprintCamera } from '../coverage/coverageCamera';
import type { Candidate } from './candidates';
import type { PlacementRequest } from './placementProblem';
import type { SearchTask } from './searchTask';

export type ProposedCamera<Template> = Template &
  Pick<Camera, 'x' | 'y' | 'bearingDeg' | 'tiltDeg'>;

/** Measures candidates with exact cones, as the editor and the report will once they are placed. */
export interface ProposalEvaluator<Template> {
  readonly getCamera: (candidate: Candidate) => ProposedCamera<Template>;
  /** One result per area, or per entry of `areaIndices`. Unchanged areas are not measured again. */
  readonly measureAreas: (
    candidates: readonly Candidate[],
    areaIndices?: readonly number[],
  ) => SearchTask<AreaCoverage[]>;
}

export function createProposalEvaluator<Template extends FootprintCamera>({
  scene,
  areas,
  cameras,
  template,
}: PlacementRequest<Template>): ProposalEvaluator<Template> {
  const proposals = new Map<Candidate, ProposedCamera<Template>>();
  const cameraIds = new Map<ProposedCamera<Template>, number>();
  const coveragesByKey = new Map<string, AreaCoverage>();

  function getCamera(candidate: Candidate) {
    let camera = proposals.get(candidate);
    if (!camera) {
      const { position, bearingDeg, tiltDeg } = candidate;
      camera = { ...template, x: position.mount.x, y: position.mount.y, bearingDeg, tiltDeg };
      proposals.set(candidate, camera);
      cameraIds.set(camera, cameraIds.size);
    }
    return camera;
  }

  function* measureAreas(
    candidates: readonly Candidate[],
    areaIndices: readonly number[] = [...areas.keys()],
  ): SearchTask<AreaCoverage[]> {
    const proposedCameras = candidates.map(getCamera);
    const coverages: AreaCoverage[] = [];
    for (const areaIndex of areaIndices) {
      const area = areas[areaIndex]!;
      const nearby = filterCamerasReaching(proposedCameras, scene, computeBounds(area.points));
      const key = `${areaIndex}:${nearby
        .map((camera) => cameraIds.get(camera))
        .sort()
        .join()}`;
      if (!coveragesByKey.has(key)) {
        const allCameras = [...cameras, ...nearby];
        coveragesByKey.set(key, computeAreaCoverage(area, allCameras, scene));
      }
      coverages.push(coveragesByKey.get(key)!);
      yield 0;
    }
    return coverages;
  }

  return { getCamera, measureAreas };
}
