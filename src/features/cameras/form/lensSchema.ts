import { cameraSpecificationFields, checkLensRange } from '../../../core/model/camera';

const ZOOM_END_KEYS = [
  ['statedHfovDeg', 'statedTeleHfovDeg'],
  ['statedVfovDeg', 'statedTeleVfovDeg'],
] as const;

/** The fields that are valid only together: the focal lengths, and the angles at both zoom ends. */
export const lensSchema = cameraSpecificationFields
  .pick({
    lensType: true,
    fMm: true,
    fMinMm: true,
    fMaxMm: true,
    statedHfovDeg: true,
    statedVfovDeg: true,
    statedTeleHfovDeg: true,
    statedTeleVfovDeg: true,
  })
  .superRefine(checkLensRange)
  .superRefine((lens, context) => {
    for (const [wideKey, teleKey] of ZOOM_END_KEYS) {
      if ((lens[teleKey] ?? 0) > (lens[wideKey] ?? Infinity)) {
        const message = 'Tele must be narrower than wide';
        context.addIssue({ code: 'custom', path: [teleKey], message });
      }
    }
  });

export function isLensKey(key: string): boolean {
  return key in lensSchema.shape;
}
