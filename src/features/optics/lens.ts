import type { CameraSpecification } from '../../core/model/camera';

type Nullable<Fields> = { readonly [Key in keyof Fields]?: Fields[Key] | null };

/** The fields of a camera that decide its angles and distances. */
export type Optics = Pick<
  CameraSpecification,
  'sensorWidthMm' | 'sensorHeightMm' | 'resW' | 'resH' | 'fMm'
> &
  Nullable<
    Pick<
      CameraSpecification,
      | 'cameraType'
      | 'lensType'
      | 'fMinMm'
      | 'fMaxMm'
      | 'statedHfovDeg'
      | 'statedVfovDeg'
      | 'statedTeleHfovDeg'
      | 'statedTeleVfovDeg'
      | 'isCorridorMode'
    >
  >;

export interface ZoomRange {
  readonly fMinMm: number;
  readonly fMaxMm: number;
}

/** Returns undefined for a fixed lens. */
export function getZoomRange({
  lensType,
  fMinMm,
  fMaxMm,
}: Pick<Optics, 'lensType' | 'fMinMm' | 'fMaxMm'>): ZoomRange | undefined {
  return lensType === 'varifocal' && fMinMm && fMaxMm && fMinMm < fMaxMm
    ? { fMinMm, fMaxMm }
    : undefined;
}
