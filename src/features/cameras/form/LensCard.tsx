import { cameraSpecificationFields } from '../../../core/model/camera';
import { Card } from '../../../core/ui/Card';
import { FieldRow } from '../../../core/ui/FieldRow';
import { NumberField } from '../../../core/ui/NumberField';
import { SegmentedControl } from '../../../core/ui/SegmentedControl';
import { SliderField } from '../../../core/ui/SliderField';
import { Text } from '../../../core/ui/Text';
import { getZoomRange } from '../../optics/lens';
import { describeEstimate } from './estimateText';
import { memoizeSection } from './formSection';

const LENS_TYPES = [
  { value: 'fixed', label: 'Fixed' },
  { value: 'varifocal', label: 'Varifocal' },
] as const;

/** The slider's range for a fixed lens. Any other valid length can be typed. */
const FIXED_RANGE = { fMinMm: 2, fMaxMm: 25 };

const zoomEndsSchema = cameraSpecificationFields.pick({ fMinMm: true, fMaxMm: true });

const FIELD_KEYS = [
  'cameraType',
  'lensType',
  'fMm',
  'fMinMm',
  'fMaxMm',
  'statedHfovDeg',
  'estimatedValues',
] as const;

export const LensCard = memoizeSection(FIELD_KEYS, function LensCard({ form }) {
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
  const wideProps = getNumberProps('fMinMm');
  const teleProps = getNumberProps('fMaxMm');
  // A new range is still a draft while the current focal length lies outside it.
  const typedEnds = zoomEndsSchema.safeParse({ fMinMm: wideProps.value, fMaxMm: teleProps.value });
  const typedRange = getZoomRange({ lensType: camera.lensType, ...typedEnds.data });
  const { fMinMm, fMaxMm } = typedRange ?? range ?? FIXED_RANGE;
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
          <NumberField {...wideProps} label="Wide end" unit="mm" />
          <NumberField {...teleProps} label="Tele end" unit="mm" />
        </FieldRow>
      )}
    </Card>
  );
});
