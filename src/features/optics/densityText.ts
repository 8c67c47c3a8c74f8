import type { Formatter } from '../../core/units/formatter';
import { convertToMetres } from '../../core/units/length';

const MIN_WHOLE_NUMBER_DENSITY = 100;
const FLOATING_POINT_TOLERANCE = 1e-9;

/**
 * "143 px/m", "62.5 px/m" or "38.1 px/ft". Rounds down, so that a density just under a level's
 * limit never reads as that limit.
 */
export function formatDensity(densityPxPerM: number, formatter: Formatter): string {
  const density = densityPxPerM * convertToMetres(1, formatter.units);
  const stepsPerUnit = density < MIN_WHOLE_NUMBER_DENSITY ? 10 : 1;
  const rounded = Math.floor(density * stepsPerUnit + FLOATING_POINT_TOLERANCE) / stepsPerUnit;
  return `${formatter.formatCompactNumber(rounded, 1)} px/${formatter.lengthUnit}`;
}
