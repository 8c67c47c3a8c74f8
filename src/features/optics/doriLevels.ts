import type { DoriLevel } from '../../core/model/fields';

export const DORI_STANDARD_NAME = 'IEC 62676-4:2014';

export interface DensityLevel {
  readonly name: string;
  readonly densityPxPerM: number;
  /** What a viewer can do at this density, in words for a customer. */
  readonly meaning: string;
}

export const DORI_LEVELS: Readonly<Record<DoriLevel, DensityLevel>> = {
  I: { name: 'Identification', densityPxPerM: 250, meaning: 'Identify a stranger' },
  R: { name: 'Recognition', densityPxPerM: 125, meaning: 'Recognise someone you know' },
  O: { name: 'Observation', densityPxPerM: 62.5, meaning: 'See clothing and actions' },
  D: { name: 'Detection', densityPxPerM: 25, meaning: 'See that someone is there' },
};

/** Highest density, and so shortest distance, first. */
export const DORI_LEVELS_NEAR_TO_FAR: readonly DoriLevel[] = ['I', 'R', 'O', 'D'];
export const DORI_LEVELS_FAR_TO_NEAR: readonly DoriLevel[] = ['D', 'O', 'R', 'I'];

export const DORI_LEVEL_OPTIONS = DORI_LEVELS_NEAR_TO_FAR.map((value) => ({
  value,
  label: DORI_LEVELS[value].name,
}));

/** The highest level that `densityPxPerM` reaches; undefined below Detection. */
export function findDoriLevel(densityPxPerM: number): DoriLevel | undefined {
  return DORI_LEVELS_NEAR_TO_FAR.find((level) => densityPxPerM >= DORI_LEVELS[level].densityPxPerM);
}
