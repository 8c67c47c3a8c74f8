import { useMemo } from 'react';
import { Banner } from '../../../core/ui/Banner';
import { Card } from '../../../core/ui/Card';
import { SliderField } from '../../../core/ui/SliderField';
import { SwitchRow } from '../../../core/ui/SwitchRow';
import { useFormatter } from '../../../core/units/useFormatter';
import { findCutShortHint } from '../results/cutShortHint';
import type { CameraFormState } from './useCameraForm';

const MAX_SLIDER_HEIGHT_M = 12;

interface MountingCardProps {
  form: CameraFormState;
  targetHeightM: number;
}

export function MountingCard({ form, targetHeightM }: MountingCardProps) {
  const { camera, applyEdit, getNumberProps, hasValidOptics } = form;
  const formatter = useFormatter();
  const hint = useMemo(
    () => findCutShortHint(camera, targetHeightM, formatter),
    [camera, targetHeightM, formatter],
  );
  const bestTiltDeg = hint?.tiltDeg;

  return (
    <Card title="Mounting">
      <SliderField
        {...getNumberProps('mountHeightM')}
        label="Mounting height"
        isLength
        min={0}
        max={MAX_SLIDER_HEIGHT_M}
        step={0.1}
        maxDecimals={1}
      />
      <SliderField {...getNumberProps('tiltDeg')} label="Tilt" unit="°" min={0} max={90} step={1} />
      {hint && hasValidOptics && (
        <Banner
          message={hint.message}
          {...(bestTiltDeg !== undefined && {
            actionLabel: `Tilt ${bestTiltDeg}°`,
            onPress: () => applyEdit({ tiltDeg: bestTiltDeg }),
          })}
        />
      )}
      <SwitchRow
        label="Tilt follows the lens"
        isFlush
        value={camera.isTiltAutomatic ?? false}
        onChange={(isTiltAutomatic) => applyEdit({ isTiltAutomatic })}
      />
    </Card>
  );
}
