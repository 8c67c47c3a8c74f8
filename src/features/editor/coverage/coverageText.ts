import { convertToCoveredPct } from '../../coverage/areaCoverage';
import type { CoverageMap } from '../../coverage/coverageMap';
import type { MissReason } from '../../coverage/pointInspection';
import { DORI_LEVELS } from '../../optics/doriLevels';
import type { FailureReason } from '../../placement/suggestCameras';
import type { AreaFailure } from './proposal';

export function formatPct(fraction: number): string {
  return `${convertToCoveredPct(fraction)}%`;
}

export const BASIS_NAMES: Readonly<Record<CoverageMap['basis'], string>> = {
  areas: 'All areas',
  walls: 'All rooms',
  plan: 'Whole plan',
};

export const MISS_TEXTS: Readonly<Record<MissReason, string>> = {
  wall: 'Behind a wall',
  tooFar: 'Too far away',
  underCamera: 'Under the camera',
  outsideView: 'Outside its view',
};

const FAILURE_TEXTS: Readonly<Record<FailureReason, (levelName: string) => string>> = {
  emptyArea: () => 'Its outline encloses nothing. Draw it again.',
  levelOutOfRange: (levelName) =>
    `This camera is mounted too high for ${levelName}. Lower it, or choose a longer lens.`,
  outOfReach: (levelName) =>
    `The rest is hidden, or too far from any mounting point for ${levelName}. Try a longer lens or a higher resolution.`,
  blindZones: () => 'The rest lies under or beside the cameras. Try a wider lens or a lower mount.',
};

const FAILURE_TITLES: Readonly<Record<FailureReason, string>> = {
  emptyArea: 'The area is empty',
  levelOutOfRange: 'Mounted too high',
  outOfReach: 'Part is out of reach',
  blindZones: 'Blind zones remain',
};

/** One line, so that the plan stays in view. */
export function summarizeFailures(failures: readonly AreaFailure[]): string {
  return failures.length === 1
    ? FAILURE_TITLES[failures[0]!.reason]
    : `${failures.length} areas fall short`;
}

export function describeFailure({ area, coveredFraction, reason }: AreaFailure): string {
  const advice = FAILURE_TEXTS[reason](DORI_LEVELS[area.requiredLevel].name);
  return `${area.name} reaches ${formatPct(coveredFraction)}. ${advice}`;
}
