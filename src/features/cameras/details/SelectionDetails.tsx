import { useState } from 'react';
import { cameraSpecificationFields, type Camera } from '../../../core/model/camera';
import { Button } from '../../../core/ui/Button';
import { Card } from '../../../core/ui/Card';
import { ChipGroup } from '../../../core/ui/Chip';
import { FieldRow } from '../../../core/ui/FieldRow';
import { FormScrollView } from '../../../core/ui/FormScrollView';
import { BookmarkIcon } from '../../../core/ui/icons';
import { Text } from '../../../core/ui/Text';
import { spacing } from '../../../core/ui/tokens';
import { formatCount } from '../../../core/units/formatCount';
import type { CameraEdit } from '../cameraEdit';
import { CameraTextField } from '../form/CameraTextField';
import { findResolutionName, RESOLUTIONS, RESOLUTION_OPTIONS } from '../form/resolutions';
import { createTemplateEdit } from '../templates/templateEdit';
import { TemplatePicker } from '../templates/TemplatePicker';
import { SelectionNumberField } from './SelectionNumberField';
import { getSharedValue, MIXED_PLACEHOLDER } from './sharedValue';

const RETENTION_OPTIONS = [7, 14, 30, 60, 90].map((value) => ({ value, label: String(value) }));

interface SelectionDetailsProps {
  cameras: readonly Camera[];
  /** Called with only the edited fields. Apply it to each camera with `applyCameraEdit`. */
  onEdit: (edit: CameraEdit) => void;
}

/** Fills its parent and scrolls. */
export function SelectionDetails({ cameras, onEdit }: SelectionDetailsProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const fieldProps = { cameras, onEdit };
  const model = getSharedValue(cameras, 'model');
  const resolution = findResolutionName({
    resW: getSharedValue(cameras, 'resW').value,
    resH: getSharedValue(cameras, 'resH').value,
  });

  return (
    <FormScrollView sideMargin={spacing.lg}>
      <Text variant="caption" color="textMuted">
        {`Only what you change is applied to ${formatCount(cameras.length, 'camera')}.`}
      </Text>
      <Card title="Recording">
        <ChipGroup
          label="Usual retention in days"
          options={RETENTION_OPTIONS}
          value={getSharedValue(cameras, 'retentionDays').value}
          onChange={(retentionDays) => onEdit({ retentionDays })}
        />
        <FieldRow>
          <SelectionNumberField
            {...fieldProps}
            name="retentionDays"
            label="Retention"
            unit="days"
          />
          <SelectionNumberField {...fieldProps} name="hoursPerDay" label="Hours per day" unit="h" />
        </FieldRow>
      </Card>
      <Card title="Mounting">
        <FieldRow>
          <SelectionNumberField
            {...fieldProps}
            name="mountHeightM"
            label="Mounting height"
            isLength
          />
          <SelectionNumberField {...fieldProps} name="tiltDeg" label="Tilt" unit="°" />
        </FieldRow>
      </Card>
      <Card
        title="Camera"
        action={
          <Button
            label="My cameras"
            icon={BookmarkIcon}
            variant="secondary"
            size="compact"
            onPress={() => setIsPickerOpen(true)}
          />
        }
      >
        <ChipGroup
          label="Resolution"
          options={RESOLUTION_OPTIONS}
          value={resolution}
          onChange={(name) => onEdit(RESOLUTIONS[name])}
        />
        <SelectionNumberField
          {...fieldProps}
          name="fMm"
          label="Focal length"
          unit="mm"
          hint={
            cameras.some(({ lensType }) => lensType === 'varifocal')
              ? 'A varifocal lens stays within its range.'
              : undefined
          }
        />
        <CameraTextField
          label="Model"
          placeholder={model.isMixed ? MIXED_PLACEHOLDER : 'Optional'}
          value={model.value}
          schema={cameraSpecificationFields.shape.model}
          onChange={(value) => onEdit({ model: value })}
        />
        <FieldRow>
          <SelectionNumberField {...fieldProps} name="poeW" label="PoE power" unit="W" />
          <SelectionNumberField {...fieldProps} name="bitrateMbps" label="Bitrate" unit="Mbit/s" />
        </FieldRow>
      </Card>
      {isPickerOpen && (
        <TemplatePicker
          onSelect={({ specification }) => {
            onEdit(createTemplateEdit(specification));
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormScrollView>
  );
}
