import { clampNumber } from '../../core/geometry/clamp';
import {
  SENSOR_SIDE_RANGE_MM,
  type Camera,
  type CameraSpecification,
} from '../../core/model/camera';
import { computeDefaultTiltDeg } from '../optics/defaultTilt';
import { getZoomRange } from '../optics/lens';
import { computeSquarePixelHeightMm, hasSquarePixels } from '../optics/squarePixels';

/** Only the fields that the user edited. A field that is present and undefined is cleared. */
export type CameraEdit = Partial<CameraSpecification & Pick<Camera, 'label' | 'purpose' | 'note'>>;

type EditKey = keyof CameraEdit;
export type EstimatedValue = NonNullable<CameraSpecification['estimatedValues']>[number];

interface EditContext {
  readonly edit: CameraEdit;
  readonly hasChanged: (...keys: EditKey[]) => boolean;
}

/** Returns the fields that must follow from an edit, given the camera with the edit applied. */
type EditRule = (camera: CameraSpecification, context: EditContext) => CameraEdit;

const DEFAULT_ZOOM_RANGE = { fMinMm: 2.8, fMaxMm: 12 };

export const STATED_ANGLE_KEYS = [
  'statedHfovDeg',
  'statedVfovDeg',
  'statedTeleHfovDeg',
  'statedTeleVfovDeg',
] as const;

const ESTIMATED_KEYS: Record<EstimatedValue, EditKey[]> = {
  sensor: ['sensorWidthMm', 'sensorHeightMm'],
  resolution: ['resW', 'resH'],
  focalLength: ['fMm', 'fMinMm', 'fMaxMm'],
  power: ['poeW'],
  bitrate: ['bitrateMbps'],
};

const fitZoomRange: EditRule = (camera) => {
  if (camera.lensType === 'fixed') return { fMinMm: undefined, fMaxMm: undefined };
  const range = getZoomRange(camera);
  if (range) return { fMm: clampNumber(camera.fMm, range.fMinMm, range.fMaxMm) };
  return {
    fMinMm: Math.min(DEFAULT_ZOOM_RANGE.fMinMm, camera.fMm),
    fMaxMm: Math.max(DEFAULT_ZOOM_RANGE.fMaxMm, camera.fMm),
  };
};

const clearStatedAngles: EditRule = (camera, { edit, hasChanged }) => {
  const hasOtherLens =
    hasChanged('sensorWidthMm', 'sensorHeightMm', 'lensType', 'fMinMm', 'fMaxMm') ||
    (camera.lensType === 'fixed' && hasChanged('fMm'));
  if (!hasOtherLens) return {};
  return Object.fromEntries(STATED_ANGLE_KEYS.map((key) => [key, edit[key]]));
};

const keepPixelsSquare: EditRule = (camera, { hasChanged }) => {
  const hasOtherAspect = hasChanged('sensorWidthMm', 'sensorHeightMm', 'resW', 'resH');
  if (!camera.sensorPresetId || !hasOtherAspect || hasSquarePixels(camera)) return {};
  const { min, max } = SENSOR_SIDE_RANGE_MM;
  return { sensorHeightMm: clampNumber(computeSquarePixelHeightMm(camera), min, max) };
};

const clearEstimates: EditRule = ({ estimatedValues }, { edit, hasChanged }) => {
  if (!estimatedValues || 'estimatedValues' in edit) return {};
  const remaining = estimatedValues.filter((value) => !hasChanged(...ESTIMATED_KEYS[value]));
  if (remaining.length === estimatedValues.length) return {};
  return { estimatedValues: remaining.length > 0 ? remaining : undefined };
};

const followLensWithTilt: EditRule = (camera, { edit }) => {
  if ('tiltDeg' in edit && !('isTiltAutomatic' in edit)) return { isTiltAutomatic: false };
  return camera.isTiltAutomatic ? { tiltDeg: computeDefaultTiltDeg(camera) } : {};
};

/** In order: each rule sees the result of those before it. */
const EDIT_RULES = [
  fitZoomRange,
  clearStatedAngles,
  keepPixelsSquare,
  clearEstimates,
  followLensWithTilt,
];

/** The fields of `next` whose values differ from those of `previous`, removed ones included. */
export function computeCameraEdit(previous: CameraEdit, next: CameraEdit): CameraEdit {
  const keys = Object.keys({ ...previous, ...next }) as EditKey[];
  const changedKeys = keys.filter((key) => !Object.is(previous[key], next[key]));
  return Object.fromEntries(changedKeys.map((key) => [key, next[key]]));
}

export function isSameCamera(first: CameraEdit, second: CameraEdit): boolean {
  return Object.keys(computeCameraEdit(first, second)).length === 0;
}

/** Applies `edit` and the lens rules. Returns `camera` itself when nothing changes. */
export function applyCameraEdit<Target extends CameraSpecification & CameraEdit>(
  camera: Target,
  edit: CameraEdit,
): Target {
  const hasChanged = (...keys: EditKey[]) =>
    keys.some((key) => key in edit && edit[key] !== camera[key]);
  const next = EDIT_RULES.reduce<Target>(
    (current, rule) => ({ ...current, ...rule(current, { edit, hasChanged }) }),
    { ...camera, ...edit },
  );
  if (isSameCamera(camera, next)) return camera;
  const definedEntries = Object.entries(next).filter(([, value]) => value !== undefined);
  return Object.fromEntries(definedEntries) as Target;
}
