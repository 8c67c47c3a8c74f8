import { Card } from '../../../core/ui/Card';
import { FieldRow } from '../../../core/ui/FieldRow';
import { NumberField } from '../../../core/ui/NumberField';
import { SegmentedControl } from '../../../core/ui/SegmentedControl';
import { SliderField } from '../../../core/ui/SliderField';
import { Text } from '../../../core/ui/Text';
import { getZoomRange } from '../../optics/lens';
import { describeEstimate } from './estimateText';
import type { CameraFormState } from './useCameraForm';

const LENS_TYPES = [
  { value: 'fixed', label: 'Fixed' },
  { value: 'varifocal', label: 'Varifocal' },
] as const;

/** The slider's range for a fixed lens. Any other valid length can be typed. */
const FIXED_RANGE = { fMinMm: 2, fMaxMm: 25 };

export function LensCard({ form }: { form: CameraFormState }) {
  const { camera, applyEdit, getNumberProps } = form;
  if (camera.cameraType === 'fisheye') {
    return (
      <Card title="Lens">
        <Text variant="caption" color="textMuted">
          A fisheye sees a hemisphere. Its distances depend on the resolution alone.
        </Text>
      </Card>
    );
  }

  const range = getZoomRange(camera);
  const { fMinMm, fMaxMm } = range ?? FIXED_RANGE;
  const statedHint =
    camera.statedHfovDeg && !range ? 'Changing the lens clears its datasheet angles.' : undefined;
  return (
    <Card
      title="Lens"
      action={
        <SegmentedControl
          label="Lens type"
          options={LENS_TYPES}
          value={camera.lensType}
          onChange={(lensType) => applyEdit({ lensType })}
        />
      }
    >
      <SliderField
        {...getNumberProps('fMm')}
        label="Focal length"
        isLabelHidden
        hint={describeEstimate(camera, 'focalLength') ?? statedHint}
        unit="mm"
        min={fMinMm}
        max={fMaxMm}
        step={0.1}
        scale="logarithmic"
        hasRangeLabels
      />
      {range && (
        <FieldRow>
          <NumberField {...getNumberProps('fMinMm')} label="Wide end" unit="mm" />
          <NumberField {...getNumberProps('fMaxMm')} label="Tele end" unit="mm" />
        </FieldRow>
      )}
    </Card>
  );
}
