import type { Formatter } from '../../../core/units/formatter';
import { formatDensity } from '../../optics/densityText';
import { DORI_LEVELS } from '../../optics/doriLevels';
import { rateFaceAngle, type FaceAngleRating } from '../../optics/faceAngle';
import type { PersonView } from './personView';

const FACE_ANGLE_TEXTS: Record<FaceAngleRating, string> = {
  good: 'a good angle',
  fair: 'a little steep',
  steep: 'faces will be hard to identify',
};

export function formatPersonDensity({ isInView, densityPxPerM }: PersonView, formatter: Formatter) {
  return isInView ? formatDensity(densityPxPerM, formatter) : 'Out of view';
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
