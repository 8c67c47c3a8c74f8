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
  /** At the target height. */
  readonly isInView: boolean;
  readonly isFaceInView: boolean;
  readonly densityPxPerM: number;
  /** Undefined outside the view and below Detection. */
  readonly level?: DoriLevel;
  readonly faceAngleDeg: number;
}

function isPointInView(camera: FootprintCamera, heightM: number, forwardM: number): boolean {
  const range = computeCentreLineRange(camera, heightM, NEGLIGIBLE_DENSITY_PX_PER_M);
  return range !== undefined && forwardM >= range.nearM && forwardM <= range.farM;
}

/** What the camera gets of a person who stands `forwardM` ahead on the centre line. */
export function computePersonView(
  camera: FootprintCamera,
  targetHeightM: number,
  forwardM: number,
): PersonView {
  const isInView = isPointInView(camera, targetHeightM, forwardM);
  const lineOfSightM = Math.hypot(forwardM, camera.mountHeightM - targetHeightM);
  const densityPxPerM = computeDensityPxPerM(camera, lineOfSightM);
  return {
    isInView,
    isFaceInView: isPointInView(camera, FACE_HEIGHT_M, forwardM),
    densityPxPerM,
    level: isInView ? findDoriLevel(densityPxPerM) : undefined,
    faceAngleDeg: computeFaceAngleDeg(camera.mountHeightM - FACE_HEIGHT_M, forwardM),
  };
}
