import type { Camera } from '../../../core/model/camera';
import type { DoriLevel } from '../../../core/model/fields';
import type { PlanDocument } from '../../../core/model/planDocument';
import { FACE_HEIGHT_M } from '../../../core/model/project';
import type { Formatter } from '../../../core/units/formatter';
import { convertToDisplayLength } from '../../../core/units/length';
import { sortNaturally } from '../../../core/units/naturalOrder';
import { formatDensity } from '../../optics/densityText';
import { DORI_LEVELS } from '../../optics/doriLevels';
import { computeMaxDistanceM } from '../../optics/pixelDensity';
import type { ExportInput } from '../reportInput';

export function sortCameras({ cameras }: PlanDocument): Camera[] {
  return sortNaturally(cameras, ({ label }) => label);
}

export function computeLevelDistanceM(camera: Camera, level: DoriLevel): number {
  return computeMaxDistanceM(camera, DORI_LEVELS[level].densityPxPerM);
}

/** In the user's unit, to the centimetre or 0.1 ft, because the installer mounts by it. */
export function convertMountHeight({ mountHeightM }: Camera, { units }: Formatter): number {
  return Number(convertToDisplayLength(mountHeightM, units).toFixed(units === 'metric' ? 2 : 1));
}

export function formatMountHeight(camera: Camera, formatter: Formatter): string {
  const height = convertMountHeight(camera, formatter);
  const decimalCount = Number(height.toFixed(1)) === height ? 1 : 2;
  return `${formatter.formatNumber(height, decimalCount)} ${formatter.lengthUnit}`;
}

export function formatResolution({ resW, resH }: Camera): string {
  return `${resW} × ${resH}`;
}

export function formatLevelDensity(level: DoriLevel, formatter: Formatter): string {
  return formatDensity(DORI_LEVELS[level].densityPxPerM, formatter);
}

/** "at face height, 1.6 m", "at floor level" or "at a height of 1.0 m". */
export function describeTargetHeight({ document, formatter }: ExportInput): string {
  const { targetHeightM } = document.project;
  if (targetHeightM === 0) return 'at floor level';
  const heightText = formatter.formatLength(targetHeightM);
  return targetHeightM === FACE_HEIGHT_M
    ? `at face height, ${heightText}`
    : `at a height of ${heightText}`;
}

export function ignoresObstacles({ plan, cameras, walls }: PlanDocument): boolean {
  return plan.pxPerMetre !== undefined && cameras.length > 0 && walls.length === 0;
}

export const NO_WALLS_NOTICE = 'No walls were drawn, so obstacles were not taken into account.';
