import { useCallback } from 'react';
import { useDatabaseQuery, type QueryResult } from '../../../core/database/useDatabaseQuery';
import { useRepositories } from '../../../core/database/useRepositories';
import type { SensorPreset } from '../../../core/model/sensorPreset';
import { compareNaturally } from '../../../core/units/naturalOrder';

/** Rounded, so that formats of practically one size are ordered by name. */
function getDiagonalTenthsMm({ widthMm, heightMm }: SensorPreset): number {
  return Math.round(Math.hypot(widthMm, heightMm) * 10);
}

/** Smallest sensor first. */
export function useSensorPresets(): QueryResult<SensorPreset[]> {
  const { sensorPresets } = useRepositories();
  const loadPresets = useCallback(async () => {
    const presets = await sensorPresets.listEntities();
    return presets.sort(
      (first, second) =>
        getDiagonalTenthsMm(first) - getDiagonalTenthsMm(second) ||
        compareNaturally(second.name, first.name),
    );
  }, [sensorPresets]);
  return useDatabaseQuery(loadPresets, ['sensor_presets']);
}
