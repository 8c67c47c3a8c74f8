import type { Formatter } from '../../../core/units/formatter';
import { DORI_LEVELS } from '../../optics/doriLevels';
import { rateFaceAngle, type FaceAngleRating } from '../../optics/faceAngle';
import type { PersonView } from './personView';

const FACE_ANGLE_TEXTS: Record<FaceAngleRating, string> = {
  good: 'good for faces',
  fair: 'a little steep',
  steep: 'faces will be hard to identify',
};

/** Rounds down, so that a density just under a level's limit never reads as that limit. */
export function formatPersonDensity({ isInView, densityPxPerM }: PersonView, formatter: Formatter) {
  return isInView ? `${formatter.formatNumber(Math.floor(densityPxPerM), 0)} px/m` : 'Out of view';
}

export function describePersonLevel({ isInView, level }: PersonView) {
  if (level) return DORI_LEVELS[level];
  return isInView
    ? { name: 'Too far', meaning: 'A person may go unnoticed' }
    : { name: 'Out of view', meaning: 'Move the person or change the tilt' };
}

export function describeFaceAngle(faceAngleDeg: number, formatter: Formatter): string {
  const angle = `${formatter.formatNumber(Math.abs(faceAngleDeg), 0)}°`;
  return `Face angle ${angle}: ${FACE_ANGLE_TEXTS[rateFaceAngle(faceAngleDeg)]}`;
}
