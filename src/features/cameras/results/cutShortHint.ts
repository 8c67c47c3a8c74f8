import type { DoriLevel } from '../../../core/model/fields';
import type { Formatter } from '../../../core/units/formatter';
import { computeCentreLineRange, computeFurthestTiltDeg } from '../../coverage/centreLine';
import { computeReachM } from '../../coverage/footprint';
import type { FootprintCamera } from '../../coverage/coverageCamera';
import { DORI_LEVELS, DORI_LEVELS_NEAR_TO_FAR } from '../../optics/doriLevels';

/** A loss smaller than this fraction of the reach is not worth a hint. */
const MIN_LOSS_FRACTION = 0.05;

export interface CutShortHint {
  readonly message: string;
  /** The tilt that reaches furthest, when another tilt helps. */
  readonly tiltDeg?: number;
}

/** Says where tilt, or else height, keeps the camera from its line-of-sight distances. */
export function findCutShortHint(
  camera: FootprintCamera,
  targetHeightM: number,
  formatter: Formatter,
): CutShortHint | undefined {
  const computeFarM = (level: DoriLevel, tiltDeg = camera.tiltDeg) =>
    computeCentreLineRange({ ...camera, tiltDeg }, targetHeightM, DORI_LEVELS[level].densityPxPerM)
      ?.farM;

  const detectionDensity = DORI_LEVELS.D.densityPxPerM;
  const farM = computeFarM('D');
  const minFarM = (1 - MIN_LOSS_FRACTION) * computeReachM(camera, targetHeightM, detectionDensity);
  if ((farM ?? 0) < minFarM) {
    const tiltDeg = computeFurthestTiltDeg(camera, targetHeightM, detectionDensity);
    const bestFarM = tiltDeg === undefined ? 0 : (computeFarM('D', tiltDeg) ?? 0);
    if (bestFarM * (1 - MIN_LOSS_FRACTION) > (farM ?? 0)) {
      const loss =
        farM === undefined
          ? 'At this tilt the camera covers nothing.'
          : `This tilt cuts the view short at ${formatter.formatLength(farM)}.`;
      return { message: `${loss} It could reach ${formatter.formatLength(bestFarM)}.`, tiltDeg };
    }
  }

  if (farM === undefined) return { message: 'At this height the camera covers nothing.' };
  const missingLevels = DORI_LEVELS_NEAR_TO_FAR.filter((level) => computeFarM(level) === undefined);
  if (missingLevels.length === 0) return undefined;
  const names = missingLevels.map((level) => DORI_LEVELS[level].name).join(' or ');
  return {
    message: `No ${names} at this height and tilt. Mount it nearer face height or use a longer lens.`,
  };
}
