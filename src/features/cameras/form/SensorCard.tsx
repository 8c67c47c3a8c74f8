import { sensorSideSchema } from '../../../core/model/camera';
import type { SensorPreset } from '../../../core/model/sensorPreset';
import { Banner } from '../../../core/ui/Banner';
import { Button } from '../../../core/ui/Button';
import { Card } from '../../../core/ui/Card';
import { FieldRow } from '../../../core/ui/FieldRow';
import { ChevronDownIcon, PencilIcon } from '../../../core/ui/icons';
import { NumberField } from '../../../core/ui/NumberField';
import { Text } from '../../../core/ui/Text';
import { useDialogs } from '../../../core/ui/useDialogs';
import { useFormatter } from '../../../core/units/useFormatter';
import { computeSquarePixelHeightMm, hasSquarePixels } from '../../optics/squarePixels';
import { createPresetEdit } from '../presets/presetEdit';
import { describePreset } from '../presets/presetText';
import { useSensorPresets } from '../presets/useSensorPresets';
import { describeEstimate } from './estimateText';
import { memoizeSection, type SectionForm } from './formSection';

const FIELD_KEYS = [
  'sensorPresetId',
  'sensorWidthMm',
  'sensorHeightMm',
  'resW',
  'resH',
  'estimatedValues',
] as const;

interface SensorCardProps {
  form: SectionForm<(typeof FIELD_KEYS)[number]>;
  onEditPresets?: () => void;
}

/** A preset that was resized since the camera copied it no longer describes that camera. */
function findPreset(presets: readonly SensorPreset[], camera: SensorCardProps['form']['camera']) {
  return presets.find(
    ({ id, widthMm }) => id === camera.sensorPresetId && widthMm === camera.sensorWidthMm,
  );
}

export const SensorCard = memoizeSection(
  FIELD_KEYS,
  function SensorCard({ form, onEditPresets }: SensorCardProps) {
    const { camera, applyEdit, getNumberProps, hasError } = form;
    const dialogs = useDialogs();
    const formatter = useFormatter();
    const { data: presets = [], status } = useSensorPresets();
    const preset = findPreset(presets, camera);
    const presetName = preset?.name ?? (status === 'loading' ? 'Preset' : 'Custom');
    const squareHeightMm = computeSquarePixelHeightMm(camera);
    const canOfferHeight =
      !hasSquarePixels(camera) &&
      !hasError('sensorWidthMm', 'sensorHeightMm') &&
      sensorSideSchema.safeParse(squareHeightMm).success;
    const note =
      preset && !hasSquarePixels({ ...camera, sensorHeightMm: preset.heightMm }) && !canOfferHeight
        ? `Height fitted to ${camera.resW} × ${camera.resH} px, because pixels are square.`
        : describeEstimate(camera, 'sensor');

    function showPresets() {
      dialogs.showMenu({
        title: 'Sensor',
        items: [
          ...presets.map((option) => ({
            label: option.name,
            description: describePreset(option, formatter),
            isSelected: option === preset,
            onPress: () => applyEdit(createPresetEdit(option)),
          })),
          {
            label: 'Custom',
            description: 'Type the width and height',
            isSelected: !preset,
            onPress: () => applyEdit({ sensorPresetId: undefined }),
          },
          onEditPresets && { label: 'Edit presets', icon: PencilIcon, onPress: onEditPresets },
        ],
      });
    }

    return (
      <Card
        title="Sensor"
        action={
          <Button
            label={presetName}
            accessibilityLabel={`Sensor preset, ${presetName}`}
            icon={ChevronDownIcon}
            variant="secondary"
            size="compact"
            onPress={showPresets}
          />
        }
      >
        <FieldRow>
          <NumberField {...getNumberProps('sensorWidthMm')} label="Sensor width" unit="mm" />
          <NumberField {...getNumberProps('sensorHeightMm')} label="Sensor height" unit="mm" />
        </FieldRow>
        {note && (
          <Text variant="caption" color="textMuted">
            {note}
          </Text>
        )}
        {canOfferHeight && (
          <Banner
            tone="info"
            message="This height does not match the shape of the image."
            actionLabel={`Use ${formatter.formatCompactNumber(squareHeightMm, 2)} mm`}
            onPress={() => applyEdit({ sensorHeightMm: squareHeightMm })}
          />
        )}
      </Card>
    );
  },
);
