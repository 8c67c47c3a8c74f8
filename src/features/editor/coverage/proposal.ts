import { collectIds } from '../../../core/collections/collectIds';
import type { Camera, CameraSpecification } from '../../../core/model/camera';
import type { CoverageArea } from '../../../core/model/coverageArea';
import type { PlanDocument } from '../../../core/model/planDocument';
import type { TaskOptions } from '../../../core/services/timeSlicing';
import { createCameraLabels } from '../../cameras/cameraLabels';
import { createCamera } from '../../cameras/createCamera';
import { computeOverallFraction } from '../../coverage/areaCoverage';
import { getCoverageScene } from '../../coverage/coverageCache';
import { getAreaResults } from '../../coverage/planCoverage';
import { suggestCameras, type FailureReason } from '../../placement/suggestCameras';
import { type IdSet } from '../document/entities';
import type { ToolContext } from '../tools/tool';

export interface FillOptions {
  readonly areas: readonly CoverageArea[];
  readonly specification: CameraSpecification;
  readonly minCoverageFraction: number;
}

export interface AreaFailure {
  readonly area: CoverageArea;
  readonly coveredFraction: number;
  readonly reason: FailureReason;
}

/** Cameras that Fill gaps would add. They are not on the plan until the user accepts them. */
export interface Proposal {
  readonly basis: Pick<PlanDocument, 'cameras' | 'walls' | 'areas'>;
  readonly areaIds: IdSet;
  readonly cameras: readonly Camera[];
  readonly minCoverageFraction: number;
  readonly fractionBefore: number;
  readonly fractionAfter: number;
  readonly failures: readonly AreaFailure[];
}

export function isProposalCurrent({ basis }: Proposal, document: PlanDocument): boolean {
  return (
    basis.cameras === document.cameras &&
    basis.walls === document.walls &&
    basis.areas === document.areas
  );
}

export async function createProposal(
  { document, project }: Pick<ToolContext, 'document' | 'project'>,
  { areas, specification, minCoverageFraction }: FillOptions,
  taskOptions?: TaskOptions,
): Promise<Proposal> {
  const { targetHeightM } = project.project;
  const scene = getCoverageScene(document, targetHeightM);
  if (!scene) throw new Error(`Plan ${document.plan.id} has no pxPerMetre`);

  const template = { ...specification, isTiltAutomatic: false };
  const { proposedCameras, coveredFraction, areaOutcomes } = await suggestCameras(
    { scene, areas, cameras: document.cameras, template, minCoverageFraction },
    taskOptions,
  );
  const labels = createCameraLabels(project, proposedCameras.length);
  return {
    basis: document,
    areaIds: collectIds(areas),
    cameras: proposedCameras.map(({ x, y, bearingDeg, ...proposed }, index) =>
      createCamera({
        specification: proposed,
        planId: document.plan.id,
        label: labels[index]!,
        x,
        y,
        bearingDeg,
      }),
    ),
    minCoverageFraction,
    fractionBefore: computeOverallFraction(
      getAreaResults(document, targetHeightM).filter(({ area }) => areas.includes(area)),
    ),
    fractionAfter: coveredFraction,
    failures: areaOutcomes.flatMap(({ failureReason: reason, coveredFraction }, index) =>
      reason ? [{ area: areas[index]!, coveredFraction, reason }] : [],
    ),
  };
}
