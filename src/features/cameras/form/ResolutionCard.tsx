import { useState } from 'react';
import { Card } from '../../../core/ui/Card';
import { ChipGroup } from '../../../core/ui/Chip';
import { FieldRow } from '../../../core/ui/FieldRow';
import { NumberField } from '../../../core/ui/NumberField';
import { Text } from '../../../core/ui/Text';
import { describeEstimate } from './estimateText';
import { findResolutionName, RESOLUTIONS, RESOLUTION_OPTIONS } from './resolutions';
import { memoizeSection } from './formSection';

const OPTIONS = [...RESOLUTION_OPTIONS, { label: 'Other', value: null }];

const FIELD_KEYS = ['resW', 'resH', 'estimatedValues'] as const;

export const ResolutionCard = memoizeSection(FIELD_KEYS, function ResolutionCard({ form }) {
  const { camera, applyEdit, getNumberProps } = form;
  const [isCustomChosen, setIsCustomChosen] = useState(false);
  const resolution = findResolutionName(camera);
  // Once shown, the fields stay, so that typing through a usual size does not remove them.
  if (!resolution && !isCustomChosen) setIsCustomChosen(true);

  return (
    <Card
      title="Resolution"
      action={
        <Text variant="caption" color="textMuted">
          {`${camera.resW} × ${camera.resH} px`}
        </Text>
      }
    >
      <ChipGroup
        label="Resolution"
        isLabelHidden
        isScrollable
        hint={describeEstimate(camera, 'resolution')}
        options={OPTIONS}
        value={isCustomChosen ? null : resolution}
        onChange={(value) => {
          setIsCustomChosen(value === null);
          if (value) applyEdit(RESOLUTIONS[value]);
        }}
      />
      {isCustomChosen && (
        <FieldRow>
          <NumberField {...getNumberProps('resW')} label="Image width" unit="px" />
          <NumberField {...getNumberProps('resH')} label="Image height" unit="px" />
        </FieldRow>
      )}
    </Card>
  );
});
