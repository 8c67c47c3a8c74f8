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

/** How far the widest setting overshoots; undefined when the longest setting falls short. */
function computeSurplusM(
  specification: CameraSpecification,
  { lineOfSightM, densityPxPerM }: Requirement,
): number | undefined {
  const range = getZoomRange(specification);
  const widestMm = range?.fMinMm ?? specification.fMm;
  const surplusM = computeDistanceAtZoomM(specification, widestMm, densityPxPerM) - lineOfSightM;
  if (surplusM >= 0) return surplusM;
  const canZoomToTarget =
    range && computeDistanceAtZoomM(specification, range.fMaxMm, densityPxPerM) >= lineOfSightM;
  return canZoomToTarget ? 0 : undefined;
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
  const best: { template: CameraTemplate; surplusM: number }[] = [];
  for (const template of templates) {
    const surplusM = computeSurplusM(template.specification, requirement);
    if (surplusM === undefined || surplusM > (best[maxCount - 1]?.surplusM ?? Infinity)) continue;
    best.push({ template, surplusM });
    best.sort(
      (first, second) =>
        first.surplusM - second.surplusM ||
        first.template.specification.poeW - second.template.specification.poeW,
    );
    best.splice(maxCount);
  }
  return best.map(({ template }) => ({
    template,
    specification: zoomToRequirement(template.specification, requirement),
  }));
}
