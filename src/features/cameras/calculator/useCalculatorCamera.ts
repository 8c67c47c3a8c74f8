import { useEffect, useEffectEvent, useState } from 'react';
import { cameraSpecificationSchema, type CameraSpecification } from '../../../core/model/camera';
import type { FlagStore } from '../../../core/services/services';
import { useServices } from '../../../core/services/useServices';
import { DEFAULT_SPECIFICATION } from '../specification';

const FLAG_KEY = 'calculatorCamera';
const SAVE_DELAY_MS = 500;

async function loadCamera(flagStore: FlagStore): Promise<CameraSpecification> {
  try {
    const json = await flagStore.getFlag(FLAG_KEY);
    return json ? cameraSpecificationSchema.parse(JSON.parse(json)) : DEFAULT_SPECIFICATION;
  } catch {
    return DEFAULT_SPECIFICATION;
  }
}

/**
 * The calculator's last inputs; undefined until they are read. They are a preference, so a failure
 * to read or store them is ignored.
 */
export function useCalculatorCamera() {
  const { flagStore } = useServices();
  const [camera, setCamera] = useState<CameraSpecification>();

  useEffect(() => {
    void loadCamera(flagStore).then(setCamera);
  }, [flagStore]);

  const saveCamera = useEffectEvent(() => {
    if (camera) flagStore.setFlag(FLAG_KEY, JSON.stringify(camera)).catch(() => undefined);
  });
  useEffect(() => {
    const timer = setTimeout(() => saveCamera(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);
  useEffect(() => () => saveCamera(), []);

  return [camera, setCamera] as const;
}
