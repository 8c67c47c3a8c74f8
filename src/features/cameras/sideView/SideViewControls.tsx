import { memo } from 'react';
import { Button } from '../../../core/ui/Button';
import { EyeIcon, EyeOffIcon } from '../../../core/ui/icons';
import { SegmentedControl } from '../../../core/ui/SegmentedControl';
import { Stack } from '../../../core/ui/Stack';
import { Text } from '../../../core/ui/Text';
import { useFormatter } from '../../../core/units/useFormatter';
import { describeTargetPlane, listTargetPlanes } from './targetPlane';

interface SideViewControlsProps {
  /** The height at which the plan draws cones. Absent for a camera that is on no plan. */
  planHeightM?: number;
  targetHeightM: number;
  onTargetHeightChange: (targetHeightM: number) => void;
  isSampleVisible: boolean;
  onSampleVisibilityChange: (isVisible: boolean) => void;
}

export const SideViewControls = memo(function SideViewControls({
  planHeightM,
  targetHeightM,
  onTargetHeightChange,
  isSampleVisible,
  onSampleVisibilityChange,
}: SideViewControlsProps) {
  const formatter = useFormatter();
  return (
    <>
      <Stack direction="row" justify="space-between" gap="sm" wrap>
        <SegmentedControl
          label="Height of the bands"
          options={listTargetPlanes(planHeightM, formatter)}
          value={targetHeightM}
          onChange={onTargetHeightChange}
        />
        <Button
          label={isSampleVisible ? 'Hide picture' : 'Show picture'}
          icon={isSampleVisible ? EyeOffIcon : EyeIcon}
          variant="plain"
          size="compact"
          onPress={() => onSampleVisibilityChange(!isSampleVisible)}
        />
      </Stack>
      {planHeightM !== undefined && planHeightM !== targetHeightM && (
        <Text variant="caption" color="textMuted">
          {`This changes the side view only. The plan and report stay at ${describeTargetPlane(planHeightM, formatter).toLowerCase()}, as set in Project defaults.`}
        </Text>
      )}
    </>
  );
});
