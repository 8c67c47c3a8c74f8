import type { DoriLevel } from '../../../core/model/fields';
import type { Formatter } from '../../../core/units/formatter';
import { DORI_LEVELS, DORI_LEVELS_NEAR_TO_FAR } from '../../optics/doriLevels';
import { computeFieldOfView } from '../../optics/fieldOfView';
import { getZoomRange, type Optics } from '../../optics/lens';
import { LEVELS_2025 } from '../../optics/levels2025';
import { computeMaxDistanceM } from '../../optics/pixelDensity';

export const NO_RESULT = '—';

export interface ResultRow {
  readonly name: string;
  readonly level?: DoriLevel;
  /** Shown under the name. */
  readonly densityPxPerM?: number;
  readonly formatValue: (camera: Optics, formatter: Formatter) => string;
}

function createDistanceFormat(densityPxPerM: number): ResultRow['formatValue'] {
  return (camera, formatter) => formatter.formatLength(computeMaxDistanceM(camera, densityPxPerM));
}

export const DORI_ROWS = DORI_LEVELS_NEAR_TO_FAR.map((level) => ({
  level,
  name: DORI_LEVELS[level].name,
  formatValue: createDistanceFormat(DORI_LEVELS[level].densityPxPerM),
}));

export const LEVEL_2025_ROWS: readonly ResultRow[] = LEVELS_2025.map(({ name, densityPxPerM }) => ({
  name,
  densityPxPerM,
  formatValue: createDistanceFormat(densityPxPerM),
}));

export const ANGLE_ROWS: readonly ResultRow[] = [
  {
    name: 'Horizontal view',
    formatValue: (camera, formatter) =>
      formatter.formatAngle(computeFieldOfView(camera).horizontalDeg),
  },
  {
    name: 'Vertical view',
    formatValue: (camera, formatter) =>
      formatter.formatAngle(computeFieldOfView(camera).verticalDeg),
  },
];

export interface ResultColumn {
  /** Absent for the single column of a fixed lens. */
  readonly name?: 'Wide' | 'Current' | 'Tele';
  /** Absent while an input is invalid. */
  readonly camera?: Optics;
}

export function createResultColumns(camera: Optics, isValid: boolean): ResultColumn[] {
  const zoomTo = (fMm: number) => (isValid ? { ...camera, fMm } : undefined);
  const range = getZoomRange(camera);
  if (!range || camera.cameraType === 'fisheye') return [{ camera: zoomTo(camera.fMm) }];
  return [
    { name: 'Wide', camera: zoomTo(range.fMinMm) },
    { name: 'Current', camera: zoomTo(camera.fMm) },
    { name: 'Tele', camera: zoomTo(range.fMaxMm) },
  ];
}
