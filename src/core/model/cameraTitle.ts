import type { Camera } from './camera';

/** "C02 · Sales floor", or only the label. */
export function formatCameraTitle({ label, purpose }: Pick<Camera, 'label' | 'purpose'>): string {
  return purpose ? `${label} · ${purpose}` : label;
}
