import { computeBounds, hasBoundsOverlap } from '../../core/geometry/bounds';
import type { Camera } from '../../core/model/camera';
import { computeAreaCoverage, type AreaCoverage } from '../coverage/areaCoverage';
import { getCone } from '../coverage/coverageCache';
import type { FootprintCamera } from '../coverage/coverageCamera';
import type { Candidate } from './candidates';
import type { PlacementRequest } from './placementProblem';
import type { SearchTask } from './searchTask';

export type ProposedCamera<Template> = Template &
  Pick<Camera, 'x' | 'y' | 'bearingDeg' | 'tiltDeg'>;

/** Measures candidates with exact cones, as the editor and the report will once they are placed. */
export interface ProposalEvaluator<Template> {
  readonly getCamera: (candidate: Candidate) => ProposedCamera<Template>;
  /** One result per area. An area is measured again only when its cameras have changed. */
  readonly measureAreas: (candidates: readonly Candidate[]) => SearchTask<AreaCoverage[]>;
}

export function createProposalEvaluator<Template extends FootprintCamera>({
  scene,
  areas,
  cameras,
  template,
}: PlacementRequest<Template>): ProposalEvaluator<Template> {
  const proposals = new Map<Candidate, { id: number; camera: ProposedCamera<Template> }>();
  const coveragesByKey = new Map<string, AreaCoverage>();

  function getProposal(candidate: Candidate) {
    let proposal = proposals.get(candidate);
    if (!proposal) {
      const { position, bearingDeg, tiltDeg } = candidate;
      const { x, y } = position.mount;
      proposal = { id: proposals.size, camera: { ...template, x, y, bearingDeg, tiltDeg } };
      proposals.set(candidate, proposal);
    }
    return proposal;
  }

  function* measureAreas(candidates: readonly Candidate[]): SearchTask<AreaCoverage[]> {
    const proposed = candidates.map(getProposal).sort((first, second) => first.id - second.id);
    const viewBounds = proposed.map(({ camera }) =>
      computeBounds(getCone(camera, scene, 'D').flat()),
    );
    const coverages: AreaCoverage[] = [];
    for (const [areaIndex, area] of areas.entries()) {
      const bounds = computeBounds(area.points);
      const nearby = proposed.filter((_, index) => hasBoundsOverlap(viewBounds[index]!, bounds));
      const key = `${areaIndex}:${nearby.map(({ id }) => id).join()}`;
      if (!coveragesByKey.has(key)) {
        const allCameras = [...cameras, ...nearby.map(({ camera }) => camera)];
        coveragesByKey.set(key, computeAreaCoverage(area, allCameras, scene));
        yield 0;
      }
      coverages.push(coveragesByKey.get(key)!);
    }
    return coverages;
  }

  return { getCamera: (candidate) => getProposal(candidate).camera, measureAreas };
}
