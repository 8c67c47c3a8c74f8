import { useCallback } from 'react';
import { useDatabaseQuery, type QueryResult } from '../../../core/database/useDatabaseQuery';
import { useRepositories } from '../../../core/database/useRepositories';
import type { SensorPreset } from '../../../core/model/sensorPreset';

/** Narrowest sensor first. */
export function useSensorPresets(): QueryResult<SensorPreset[]> {
  const { sensorPresets } = useRepositories();
  const loadPresets = useCallback(async () => {
    const presets = await sensorPresets.listEntities();
    return presets.sort((a, b) => a.widthMm - b.widthMm || b.heightMm - a.heightMm);
  }, [sensorPresets]);
  return useDatabaseQuery(loadPresets, ['sensor_presets']);
}
