import type { SensorPreset } from '../../../core/model/sensorPreset';
import type { CameraEdit } from '../cameraEdit';

/** The camera copies the dimensions, so editing or deleting the preset later does not affect it. */
export function createPresetEdit({
  id,
  widthMm,
  heightMm,
}: Pick<SensorPreset, 'id' | 'widthMm' | 'heightMm'>): CameraEdit {
  return { sensorPresetId: id, sensorWidthMm: widthMm, sensorHeightMm: heightMm };
}
