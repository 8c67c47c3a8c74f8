import type { CameraSpecification } from '../../../core/model/camera';
import type { CameraTemplate } from '../../../core/model/cameraTemplate';
import { getZoomRange } from '../../optics/lens';
import { computeRequiredFocalLengthMm } from '../../optics/lensSizing';
import { computeMaxDistanceM } from '../../optics/pixelDensity';

export interface Requirement {
  readonly lineOfSightM: number;
  readonly densityPxPerM: number;
}

export interface TemplateMatch {
  readonly template: CameraTemplate;
  /** The template with a varifocal lens at the widest setting that meets the requirement. */
  readonly specification: CameraSpecification;
}

const ZOOM_STEPS_PER_MM = 10;

/** Rounds up to the step of the focal length field, so the result never falls short. */
export function roundUpFocalLengthMm(fMm: number): number {
  return Math.ceil(fMm * ZOOM_STEPS_PER_MM - 1e-9) / ZOOM_STEPS_PER_MM;
}

function computeDistanceAtZoomM(
  specification: CameraSpecification,
  fMm: number,
  densityPxPerM: number,
): number {
  const zoomed = fMm === specification.fMm ? specification : { ...specification, fMm };
  return computeMaxDistanceM(zoomed, densityPxPerM);
}

/** Distances at 1 px/m, kept so that each keystroke only divides. */
const unitDistances = new WeakMap<CameraSpecification, { wideM: number; teleM: number }>();

function getUnitDistances(specification: CameraSpecification) {
  const cached = unitDistances.get(specification);
  if (cached) return cached;
  const range = getZoomRange(specification);
  const wideM = computeDistanceAtZoomM(specification, range?.fMinMm ?? specification.fMm, 1);
  const distances = {
    wideM,
    teleM: range ? computeDistanceAtZoomM(specification, range.fMaxMm, 1) : wideM,
  };
  unitDistances.set(specification, distances);
  return distances;
}

/** How far the widest setting overshoots; undefined when the longest setting falls short. */
function computeSurplusM(
  specification: CameraSpecification,
  { lineOfSightM, densityPxPerM }: Requirement,
): number | undefined {
  const { wideM, teleM } = getUnitDistances(specification);
  if (teleM / densityPxPerM < lineOfSightM) return undefined;
  return Math.max(0, wideM / densityPxPerM - lineOfSightM);
}

interface Candidate {
  readonly template: CameraTemplate;
  readonly surplusM: number;
}

function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    first.surplusM - second.surplusM ||
    first.template.specification.poeW - second.template.specification.poeW
  );
}

/** Steps through the range, because stated angles leave no closed form. */
export function zoomToRequirement(
  specification: CameraSpecification,
  { lineOfSightM, densityPxPerM }: Requirement,
): CameraSpecification {
  const range = getZoomRange(specification);
  if (!range) return specification;
  const rectilinearMm = computeRequiredFocalLengthMm(specification, lineOfSightM, densityPxPerM);
  let fMm = Math.max(range.fMinMm, roundUpFocalLengthMm(rectilinearMm));
  while (
    fMm < range.fMaxMm &&
    computeDistanceAtZoomM(specification, fMm, densityPxPerM) < lineOfSightM
  ) {
    fMm = roundUpFocalLengthMm(fMm + 1 / ZOOM_STEPS_PER_MM);
  }
  return { ...specification, fMm: Math.min(fMm, range.fMaxMm) };
}

/** The templates that meet `requirement`, closest fit first; among equals, lowest power first. */
export function findTemplateMatches(
  templates: readonly CameraTemplate[],
  requirement: Requirement,
  maxCount: number,
): TemplateMatch[] {
  const best: Candidate[] = [];
  for (const template of templates) {
    const surplusM = computeSurplusM(template.specification, requirement);
    if (surplusM === undefined) continue;
    const candidate = { template, surplusM };
    const worst = best[maxCount - 1];
    if (worst && compareCandidates(candidate, worst) >= 0) continue;
    best.push(candidate);
    best.sort(compareCandidates).splice(maxCount);
  }
  return best.map(({ template }) => ({
    template,
    specification: zoomToRequirement(template.specification, requirement),
  }));
}
