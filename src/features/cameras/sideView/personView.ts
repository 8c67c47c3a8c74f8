import type { DoriLevel } from '../../../core/model/fields';
import { FACE_HEIGHT_M } from '../../../core/model/project';
import { computeCentreLineRange } from '../../coverage/centreLine';
import type { FootprintCamera } from '../../coverage/coverageCamera';
import { findDoriLevel } from '../../optics/doriLevels';
import { computeFaceAngleDeg } from '../../optics/faceAngle';
import { computeDensityPxPerM } from '../../optics/pixelDensity';

/** Low enough that only the angles limit the range. */
const NEGLIGIBLE_DENSITY_PX_PER_M = 1e-3;
export const MIN_PERSON_DISTANCE_M = 0.3;

export interface PersonView {
  readonly isInView: boolean;
  readonly densityPxPerM: number;
  /** Undefined outside the view and below Detection. */
  readonly level?: DoriLevel;
  readonly faceAngleDeg: number;
}

/** What the camera gets of a person who stands `forwardM` ahead on the centre line. */
export function computePersonView(
  camera: FootprintCamera,
  targetHeightM: number,
  forwardM: number,
): PersonView {
  const range = computeCentreLineRange(camera, targetHeightM, NEGLIGIBLE_DENSITY_PX_PER_M);
  const isInView = range !== undefined && forwardM >= range.nearM && forwardM <= range.farM;
  const lineOfSightM = Math.hypot(forwardM, camera.mountHeightM - targetHeightM);
  const densityPxPerM = computeDensityPxPerM(camera, lineOfSightM);
  return {
    isInView,
    densityPxPerM,
    level: isInView ? findDoriLevel(densityPxPerM) : undefined,
    faceAngleDeg: computeFaceAngleDeg(camera.mountHeightM - FACE_HEIGHT_M, forwardM),
  };
}
