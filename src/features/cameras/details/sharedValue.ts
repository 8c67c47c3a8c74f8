import type { Camera } from '../../../core/model/camera';

export const MIXED_PLACEHOLDER = 'Mixed';

/** `value` is undefined when the cameras differ. */
export function getSharedValue<Key extends keyof Camera>(cameras: readonly Camera[], key: Key) {
  const firstValue = cameras[0]?.[key];
  const isMixed = cameras.some((camera) => camera[key] !== firstValue);
  return { isMixed, value: isMixed ? undefined : firstValue };
}
