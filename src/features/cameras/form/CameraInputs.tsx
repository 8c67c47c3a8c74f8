import { memo } from 'react';
import { CameraChoices } from './CameraChoices';
import { DatasheetSection } from './DatasheetSection';
import { EquipmentCard } from './EquipmentCard';
import { LensCard } from './LensCard';
import { MountingCard } from './MountingCard';
import { ResolutionCard } from './ResolutionCard';
import { SensorCard } from './SensorCard';
import type { CameraFormState } from './useCameraForm';

interface CameraInputsProps {
  form: CameraFormState;
  targetHeightM: number;
  onEditPresets?: () => void;
}

/** Memoized, so that dragging the person in the side view does not render the inputs. */
export const CameraInputs = memo(function CameraInputs({
  form,
  targetHeightM,
  onEditPresets,
}: CameraInputsProps) {
  return (
    <>
      <LensCard form={form} />
      <CameraChoices form={form} targetHeightM={targetHeightM} />
      <ResolutionCard form={form} />
      <SensorCard form={form} onEditPresets={onEditPresets} />
      <MountingCard form={form} targetHeightM={targetHeightM} />
      <EquipmentCard form={form} />
      <DatasheetSection form={form} />
    </>
  );
});
