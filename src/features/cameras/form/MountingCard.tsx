import { Banner } from '../../../core/ui/Banner';
import { Card } from '../../../core/ui/Card';
import { SliderField } from '../../../core/ui/SliderField';
import { SwitchRow } from '../../../core/ui/SwitchRow';
import { Text } from '../../../core/ui/Text';
import { METRES_PER_FOOT } from '../../../core/units/length';
import { useFormatter } from '../../../core/units/useFormatter';
import { findCutShortHint } from '../results/cutShortHint';
import { computeGroundBands } from '../sideView/groundBands';
import { describeTargetPlane } from '../sideView/targetPlane';
import { memoizeSection } from './formSection';
import type { CameraFormState } from './useCameraForm';

/** In metres. Any other valid height can be typed. */
const HEIGHT_SLIDER_RANGES = {
  metric: { min: 0, max: 12, step: 0.1 },
  imperial: { min: 0, max: 40 * METRES_PER_FOOT, step: 0.5 * METRES_PER_FOOT },
};

interface MountingCardProps {
  form: CameraFormState;
  targetHeightM: number;
}

export function MountingCard({ form, targetHeightM }: MountingCardProps) {
  return (
    <Card title="Mounting">
      <HeightField form={form} />
      <TiltField form={form} />
      {form.hasValidOptics && (
        <>
          <GroundRangeText form={form} targetHeightM={targetHeightM} />
          <CutShortBanner form={form} targetHeightM={targetHeightM} />
        </>
      )}
      <AutomaticTiltSwitch form={form} />
    </Card>
  );
}

const HeightField = memoizeSection(['mountHeightM'], function HeightField({ form }) {
  const { units } = useFormatter();
  return (
    <SliderField
      {...form.getNumberProps('mountHeightM')}
      {...HEIGHT_SLIDER_RANGES[units]}
      label="Mounting height"
      isLength
    />
  );
});

const TiltField = memoizeSection(['tiltDeg'], function TiltField({ form }) {
  const numberProps = form.getNumberProps('tiltDeg');
  return <SliderField {...numberProps} label="Tilt" unit="°" min={0} max={90} step={1} />;
});

/** The result of height and tilt, for screens on which the side view has scrolled away. */
function GroundRangeText({ form, targetHeightM }: MountingCardProps) {
  const formatter = useFormatter();
  const outerBand = computeGroundBands(form.camera, targetHeightM).at(-1);
  if (!outerBand) return null;
  const range = `${formatter.formatLengthValue(Math.max(0, outerBand.nearM))} to ${formatter.formatLength(outerBand.farM)}`;
  return (
    <Text variant="caption" color="textMuted">
      {`Covers ${range} at ${describeTargetPlane(targetHeightM, formatter).toLowerCase()}`}
    </Text>
  );
}

function CutShortBanner({ form, targetHeightM }: MountingCardProps) {
  const hint = findCutShortHint(form.camera, targetHeightM, useFormatter());
  if (!hint) return null;
  const { message, tiltDeg } = hint;
  return tiltDeg === undefined ? (
    <Banner message={message} />
  ) : (
    <Banner
      message={message}
      actionLabel={`Tilt ${tiltDeg}°`}
      onPress={() => form.applyEdit({ tiltDeg })}
    />
  );
}

const AutomaticTiltSwitch = memoizeSection(
  ['isTiltAutomatic'],
  function AutomaticTiltSwitch({ form }) {
    return (
      <SwitchRow
        label="Tilt follows the lens"
        isFlush
        value={form.camera.isTiltAutomatic ?? false}
        onChange={(isTiltAutomatic) => form.applyEdit({ isTiltAutomatic })}
      />
    );
  },
);
