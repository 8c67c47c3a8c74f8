import { FACE_HEIGHT_M } from '../../../core/model/project';
import type { Formatter } from '../../../core/units/formatter';

export function describeTargetPlane(targetHeightM: number, formatter: Formatter): string {
  if (targetHeightM === 0) return 'Floor level';
  const name = targetHeightM === FACE_HEIGHT_M ? 'Face height' : 'Height';
  return `${name} ${formatter.formatCompactLength(targetHeightM)}`;
}

/** Face and Floor, and the plan's own height when it is neither. */
export function listTargetPlanes(planHeightM: number | undefined, formatter: Formatter) {
  const planes = [
    { value: FACE_HEIGHT_M, label: 'Face' },
    { value: 0, label: 'Floor' },
  ];
  if (planHeightM === undefined || planes.some(({ value }) => value === planHeightM)) return planes;
  return [{ value: planHeightM, label: formatter.formatCompactLength(planHeightM) }, ...planes];
}
