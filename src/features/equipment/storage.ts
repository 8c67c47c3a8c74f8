import { createSelector } from 'reselect';
import type { Camera } from '../../core/model/camera';
import { sortNaturally } from '../../core/units/naturalOrder';
import { formatCount } from '../../core/units/formatCount';
import type { Formatter } from '../../core/units/formatter';
import { selectPlans } from '../cabling/network';
import { sumExactly } from './exactSum';

export interface StorageEstimate {
  /** Undefined when no camera is included. */
  readonly totalGb: number | undefined;
  readonly includedCount: number;
  /** Cameras without a bitrate, hours per day or retention, in label order. */
  readonly excludedCameras: readonly Camera[];
  readonly retentionDays: { readonly min: number; readonly max: number } | undefined;
}

type Recording = Pick<Camera, 'bitrateMbps' | 'hoursPerDay' | 'retentionDays'>;

const SECONDS_PER_HOUR = 3600;
const MEGABITS_PER_GIGABYTE = 8000;

/** In decimal gigabytes. Returns undefined when an input is missing. */
export function computeCameraStorageGb(recording: Recording): number | undefined {
  const { bitrateMbps, hoursPerDay, retentionDays } = recording;
  if (bitrateMbps === undefined || hoursPerDay === undefined || retentionDays === undefined) {
    return undefined;
  }
  return (bitrateMbps * SECONDS_PER_HOUR * hoursPerDay * retentionDays) / MEGABITS_PER_GIGABYTE;
}

export const selectStorage = createSelector([selectPlans], (plans): StorageEstimate => {
  const sizesGb: number[] = [];
  const excludedCameras: Camera[] = [];
  const retentionDays = { min: Infinity, max: 0 };

  for (const camera of plans.flatMap(({ cameras }) => cameras)) {
    const sizeGb = computeCameraStorageGb(camera);
    if (sizeGb === undefined || camera.retentionDays === undefined) {
      excludedCameras.push(camera);
      continue;
    }
    sizesGb.push(sizeGb);
    retentionDays.min = Math.min(retentionDays.min, camera.retentionDays);
    retentionDays.max = Math.max(retentionDays.max, camera.retentionDays);
  }

  const hasEstimate = sizesGb.length > 0;
  return {
    totalGb: hasEstimate ? sumExactly(sizesGb) : undefined,
    includedCount: sizesGb.length,
    excludedCameras: sortNaturally(excludedCameras, ({ label }) => label),
    retentionDays: hasEstimate ? retentionDays : undefined,
  };
});

export function formatStorageTotal({ totalGb }: StorageEstimate, formatter: Formatter): string {
  return totalGb === undefined ? 'n/a' : formatter.formatStorage(totalGb);
}

export function formatRetention({ retentionDays }: StorageEstimate): string | undefined {
  if (!retentionDays) return undefined;
  const { min, max } = retentionDays;
  return min === max ? formatCount(max, 'day') : `${min}–${formatCount(max, 'day')}`;
}
