import type { LensOption } from './cells/angleCell';
import { isSingleValue, joinRanges, type ValueRange } from './cells/cellText';

/** A range of angles needs a varifocal lens. One angle may be the wide end of any lens. */
function canPair({ horizontalDeg }: LensOption, focalLengthMm: ValueRange): boolean {
  return !horizontalDeg || isSingleValue(horizontalDeg) || !isSingleValue(focalLengthMm);
}

/** Beside a single varifocal lens, `98 / 28` is its two ends and not two lenses. */
function joinZoomEnds(
  options: readonly LensOption[],
  focalLengthsMm: readonly ValueRange[],
): readonly LensOption[] {
  const [wide, tele, ...others] = options;
  const isOneZoomLens = focalLengthsMm.length === 1 && !focalLengthsMm.every(isSingleValue);
  const isBareAngle = ({ horizontalDeg, focalLengthMm }: LensOption) =>
    horizontalDeg && isSingleValue(horizontalDeg) && !focalLengthMm;
  if (!isOneZoomLens || !wide || !tele || others.length > 0 || !options.every(isBareAngle))
    return options;
  const joinAxis = (axis: 'horizontalDeg' | 'verticalDeg') =>
    wide[axis] && tele[axis] && joinRanges(wide[axis], tele[axis]);
  return [{ horizontalDeg: joinAxis('horizontalDeg'), verticalDeg: joinAxis('verticalDeg') }];
}

/**
 * Combines the angle column's lenses with the focal length column's. Angles without a focal length
 * take the unused ones, widest angle and shortest lens first. A focal length that is left over is a
 * lens of its own when `hasSensor`, since its angle can then be computed.
 */
export function combineLensOptions(
  statedOptions: readonly LensOption[],
  focalLengthsMm: readonly ValueRange[],
  hasSensor: boolean,
): LensOption[] {
  const angleOptions = joinZoomEnds(statedOptions, focalLengthsMm);
  const statedMinimaMm = new Set(angleOptions.map(({ focalLengthMm }) => focalLengthMm?.min));
  const unusedFocalLengthsMm = focalLengthsMm
    .filter(({ min }) => !statedMinimaMm.has(min))
    .sort((first, second) => first.min - second.min);

  // A row for one lens often repeats the angles of the model's whole family.
  const listedOptions = angleOptions.filter(({ focalLengthMm }) =>
    focalLengthsMm.some(({ min }) => min === focalLengthMm?.min),
  );
  const options = [...(listedOptions.length > 0 ? listedOptions : angleOptions)]
    .sort((first, second) => (second.horizontalDeg?.max ?? 0) - (first.horizontalDeg?.max ?? 0))
    .map((option) => {
      if (option.focalLengthMm) return option;
      const focalLengthMm = unusedFocalLengthsMm.shift();
      return focalLengthMm && canPair(option, focalLengthMm)
        ? { ...option, focalLengthMm }
        : option;
    });
  const computedOptions = hasSensor
    ? unusedFocalLengthsMm.map((focalLengthMm) => ({ focalLengthMm }))
    : [];
  return [...options, ...computedOptions];
}
