import {
  cameraSpecificationFields,
  type Camera,
  type CameraSpecification,
} from '../../core/model/camera';
import { DEFAULT_SENSOR_FORMAT, type SensorFormat } from '../optics/sensorFormats';

/** The id of the preset that is seeded for `format`. It is the same on every device. */
export function getSeededPresetId(format: SensorFormat): string {
  return `format-${format.name.replace(/\W+/g, '-')}`;
}

export const DEFAULT_SPECIFICATION: CameraSpecification = {
  sensorPresetId: getSeededPresetId(DEFAULT_SENSOR_FORMAT),
  sensorWidthMm: DEFAULT_SENSOR_FORMAT.widthMm,
  sensorHeightMm: DEFAULT_SENSOR_FORMAT.heightMm,
  resW: 1920,
  resH: 1080,
  lensType: 'fixed',
  fMm: 4,
  mountHeightM: 3,
  tiltDeg: 20,
  isTiltAutomatic: true,
  poeW: 6,
  bitrateMbps: 4,
  hoursPerDay: 24,
  retentionDays: 30,
};

const SPECIFICATION_KEYS: ReadonlySet<string> = new Set(cameraSpecificationFields.keyof().options);

/** Copies a camera's settings, without its ids, label, position, purpose, note and photos. */
export function extractSpecification(camera: CameraSpecification): CameraSpecification {
  const entries = Object.entries(camera).filter(
    ([key, value]) => SPECIFICATION_KEYS.has(key) && value !== undefined,
  );
  return Object.fromEntries(entries) as CameraSpecification;
}

/** Replaces all of a camera's settings, including those that `specification` leaves out. */
export function applySpecification(camera: Camera, specification: CameraSpecification): Camera {
  const identityEntries = Object.entries(camera).filter(([key]) => !SPECIFICATION_KEYS.has(key));
  const identity = Object.fromEntries(identityEntries) as Omit<Camera, keyof CameraSpecification>;
  return { ...identity, ...extractSpecification(specification) };
}
