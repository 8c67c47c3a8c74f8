import type { Repositories } from '../../core/database/repositories';
import { SENSOR_FORMATS } from '../optics/sensorFormats';
import { getSeededPresetId } from './specification';
import { createStarterTemplates } from './templates/starterTemplates';

/** Adds the sensor presets and starter templates on first launch. Deleted ones stay deleted. */
export function seedCameraLibrary({
  database,
  sensorPresets,
  cameraTemplates,
}: Repositories): Promise<void> {
  return database.seedOnce('camera-library', () => [
    ...SENSOR_FORMATS.map((format) =>
      sensorPresets.prepareCreate({ id: getSeededPresetId(format), ...format, approximate: true }),
    ),
    ...createStarterTemplates().map(cameraTemplates.prepareCreate),
  ]);
}
