import { FACE_HEIGHT_M } from '../../../core/model/project';
import type { Formatter } from '../../../core/units/formatter';

export function describeTargetPlane(targetHeightM: number, formatter: Formatter): string {
  if (targetHeightM === 0) return 'Floor';
  const name = targetHeightM === FACE_HEIGHT_M ? 'Face height' : 'Height';
  return `${name} ${formatter.formatCompactLength(targetHeightM)}`;
}

/** Face and Floor, and the project's own height when it is neither. */
export function listTargetPlanes(projectHeightM: number, formatter: Formatter) {
  const planes = [
    { value: FACE_HEIGHT_M, label: 'Face' },
    { value: 0, label: 'Floor' },
  ];
  if (planes.some(({ value }) => value === projectHeightM)) return planes;
  return [
    { value: projectHeightM, label: formatter.formatCompactLength(projectHeightM) },
    ...planes,
  ];
}
