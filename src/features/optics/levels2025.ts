import type { DensityLevel } from './doriLevels';

export const STANDARD_2025_NAME = 'IEC 62676-4:2025';

/** Highest density first. The values come from vendors' summaries, not the standard's text. */
export const LEVELS_2025: readonly Omit<DensityLevel, 'meaning'>[] = [
  { name: 'Scrutinize', densityPxPerM: 1500 },
  { name: 'Validate', densityPxPerM: 500 },
  { name: 'Characterize', densityPxPerM: 250 },
  { name: 'Perceive', densityPxPerM: 125 },
  { name: 'Discern', densityPxPerM: 80 },
  { name: 'Outline', densityPxPerM: 40 },
  { name: 'Overview', densityPxPerM: 20 },
];
