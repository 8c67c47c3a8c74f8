import type { DoriLevel } from '../../../core/model/fields';
import { computeCentreLineRange } from '../../coverage/centreLine';
import type { FootprintCamera } from '../../coverage/coverageCamera';
import { DORI_LEVELS, DORI_LEVELS_NEAR_TO_FAR } from '../../optics/doriLevels';

/** The centre-line range at `level` or better. `nearM` is negative behind a steep camera. */
export interface GroundBand {
  readonly level: DoriLevel;
  readonly nearM: number;
  readonly farM: number;
}

/** Highest level first; each band lies inside the next. Levels that reach nowhere are left out. */
export function computeGroundBands(camera: FootprintCamera, targetHeightM: number): GroundBand[] {
  return DORI_LEVELS_NEAR_TO_FAR.flatMap((level) => {
    const range = computeCentreLineRange(camera, targetHeightM, DORI_LEVELS[level].densityPxPerM);
    return range ? [{ level, ...range }] : [];
  });
}
