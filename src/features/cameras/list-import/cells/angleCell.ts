import { labelAngles, type LabelledAngle } from './angleLabels';
import { tokenizeAngles, type Axis } from './angleTokens';
import type { ValueRange } from './cellText';
import type { Resolution } from './resolutionCell';

/** One lens that a camera is sold with. A range is a varifocal lens. */
export interface LensOption {
  readonly horizontalDeg?: ValueRange;
  readonly verticalDeg?: ValueRange;
  readonly focalLengthMm?: ValueRange;
}

type AngleProblem = 'diagonalOnly' | 'verticalOnly' | 'otherChannel' | 'unreadableAngle';

export interface AngleReading {
  readonly lensOptions: readonly LensOption[];
  /** Why a cell that is not empty gave no lens option. */
  readonly problem?: AngleProblem;
}

type ImageSize = Pick<Resolution, 'resW' | 'resH'>;

const MAX_THERMAL_PIXEL_COUNT = 900_000;
const ASPECT_TOLERANCE = 0.15;

/** A dual camera's row has one resolution, which belongs to one of its channels. */
function filterChannel(angles: readonly LabelledAngle[], { resW, resH }: ImageSize) {
  const otherChannel = resW * resH < MAX_THERMAL_PIXEL_COUNT ? 'visible' : 'thermal';
  return angles.filter(({ channel }) => channel !== otherChannel);
}

/** Keeps the angles of the video mode that is closest to the resolution. */
function filterVideoMode(angles: readonly LabelledAngle[], { resW, resH }: ImageSize) {
  const computeError = (aspectRatio: number) => Math.abs(aspectRatio - resW / resH);
  const minError = Math.min(
    ...angles.map(({ aspectRatio = Infinity }) => computeError(aspectRatio)),
  );
  const kept = angles.filter(
    ({ aspectRatio }) => !aspectRatio || computeError(aspectRatio) === minError,
  );
  // A horizontal angle that is stated once holds for every mode.
  return kept.some(({ axis }) => axis === 'horizontal') ? kept : angles;
}

/** Pairs each horizontal angle with the vertical one of its lens, if every lens states one. */
function listLensOptions(angles: readonly LabelledAngle[]): LensOption[] {
  const horizontals = angles.filter(({ axis }) => axis === 'horizontal');
  const verticals = angles.filter(({ axis }) => axis === 'vertical');
  return horizontals.map(({ angleDeg, focalLengthMm }, index) => ({
    horizontalDeg: angleDeg,
    verticalDeg: verticals.length === horizontals.length ? verticals[index]?.angleDeg : undefined,
    focalLengthMm,
  }));
}

/** True when `103 / 55` or `90 / 50 / 110` may be the axes of one lens instead of several lenses. */
function canBeAxes(options: readonly LensOption[], { resW, resH }: ImageSize): boolean {
  const [first, second, third] = options.map(({ horizontalDeg }) => horizontalDeg?.max);
  if (!first || !second || options.length > 3 || second >= first) return false;
  if (third) return third > first;
  return Math.abs(second / first / (resH / resW) - 1) <= ASPECT_TOLERANCE;
}

function findProblem(
  allAngles: readonly LabelledAngle[],
  angles: readonly LabelledAngle[],
): AngleProblem {
  if (angles.some(({ axis }) => axis === 'diagonal')) return 'diagonalOnly';
  if (angles.length > 0) return 'verticalOnly';
  return allAngles.length > 0 ? 'otherChannel' : 'unreadableAngle';
}

/**
 * Reads a datasheet's angle of view, such as `103`, `94-31`, `H: 103, V: 55` or
 * `104 (2.8mm) / 89 (4mm)`. Where several angles are not clearly several lenses, only the first counts.
 */
export function readAngles(
  cell: string,
  imageSize: ImageSize,
  defaultAxis: Axis = 'horizontal',
): AngleReading {
  if (cell === '') return { lensOptions: [] };
  const { clauses, hasUnknownWords } = tokenizeAngles(cell);
  const hasAxisLabels = clauses.flat().some(({ axis }) => axis);
  const allAngles = labelAngles(clauses, defaultAxis);
  const angles = filterVideoMode(filterChannel(allAngles, imageSize), imageSize);
  const lensOptions = listLensOptions(angles);
  if (lensOptions.length === 0) return { lensOptions, problem: findProblem(allAngles, angles) };

  const hasFocalLengths = lensOptions.slice(1).every(({ focalLengthMm }) => focalLengthMm);
  const isList = angles.slice(1).every(({ separators }) => separators !== '');
  const isAmbiguous =
    hasUnknownWords || (!hasAxisLabels && (!isList || canBeAxes(lensOptions, imageSize)));
  return { lensOptions: hasFocalLengths || !isAmbiguous ? lensOptions : lensOptions.slice(0, 1) };
}
