import { cameraSpecificationFields } from '../../../core/model/camera';
import { Card } from '../../../core/ui/Card';
import { FieldRow } from '../../../core/ui/FieldRow';
import { NumberField } from '../../../core/ui/NumberField';
import { Text } from '../../../core/ui/Text';
import { CameraTextField } from './CameraTextField';
import { describeEstimate } from './estimateText';
import { memoizeSection } from './formSection';

const FIELD_KEYS = [
  'model',
  'poeW',
  'bitrateMbps',
  'hoursPerDay',
  'retentionDays',
  'estimatedValues',
] as const;

export const EquipmentCard = memoizeSection(FIELD_KEYS, function EquipmentCard({ form }) {
  const { camera, applyEdit, getNumberProps } = form;
  const isExcludedFromStorage = [
    camera.bitrateMbps,
    camera.hoursPerDay,
    camera.retentionDays,
  ].includes(undefined);

  return (
    <Card title="Model, power and recording">
      <CameraTextField
        label="Model"
        placeholder="Optional"
        value={camera.model}
        schema={cameraSpecificationFields.shape.model}
        onChange={(model) => applyEdit({ model })}
      />
      <FieldRow>
        <NumberField
          {...getNumberProps('poeW')}
          label="PoE power"
          unit="W"
          hint={describeEstimate(camera, 'power')}
        />
        <NumberField
          {...getNumberProps('bitrateMbps')}
          label="Bitrate"
          unit="Mbit/s"
          hint={describeEstimate(camera, 'bitrate')}
        />
      </FieldRow>
      <FieldRow>
        <NumberField {...getNumberProps('hoursPerDay')} label="Hours per day" unit="h" />
        <NumberField {...getNumberProps('retentionDays')} label="Retention" unit="days" />
      </FieldRow>
      {isExcludedFromStorage && (
        <Text variant="caption" color="textMuted">
          Without bitrate, hours and retention, this camera is left out of the storage estimate.
        </Text>
      )}
    </Card>
  );
});
