import { cameraSpecificationFields, type CameraSpecification } from '../../../core/model/camera';
import type { CameraEdit } from '../cameraEdit';

const HARDWARE_KEYS = cameraSpecificationFields
  .omit({
    mountHeightM: true,
    tiltDeg: true,
    isTiltAutomatic: true,
    isCorridorMode: true,
    hoursPerDay: true,
    retentionDays: true,
  })
  .keyof().options;

/** Swaps a camera's hardware for a template's. How it is mounted and recorded stays. */
export function createTemplateEdit(specification: CameraSpecification): CameraEdit {
  return Object.fromEntries(HARDWARE_KEYS.map((key) => [key, specification[key]]));
}
