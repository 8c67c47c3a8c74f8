import { useState } from 'react';
import type { CameraSpecification } from '../../../core/model/camera';
import { Button } from '../../../core/ui/Button';
import { usePageMargin } from '../../../core/ui/useContentStyle';
import { useIsWideLayout } from '../../../core/ui/useIsWideLayout';
import { applyCameraEdit, type CameraEdit } from '../cameraEdit';
import { CameraForm } from '../form/CameraForm';
import { useCameraForm } from '../form/useCameraForm';
import { DEFAULT_SPECIFICATION } from '../specification';
import { SaveTemplateButton } from '../templates/SaveTemplateButton';
import { Levels2025Section } from './Levels2025Section';
import { useCalculatorCamera } from './useCalculatorCamera';

/** The camera form on a camera that belongs to no project. */
export function Calculator({ onEditPresets }: { onEditPresets: () => void }) {
  const [camera, setCamera] = useCalculatorCamera();
  // As a key, it also discards refused entries, open sections and the scroll position.
  const [resetCount, setResetCount] = useState(0);
  if (!camera) return null;

  return (
    <CalculatorForm
      key={resetCount}
      camera={camera}
      onEdit={(edit) => setCamera((current = camera) => applyCameraEdit(current, edit))}
      onEditPresets={onEditPresets}
      onReset={() => {
        setCamera(DEFAULT_SPECIFICATION);
        setResetCount(resetCount + 1);
      }}
    />
  );
}

interface CalculatorFormProps {
  camera: CameraSpecification;
  onEdit: (edit: CameraEdit) => void;
  onEditPresets: () => void;
  onReset: () => void;
}

function CalculatorForm({ camera, onEdit, onEditPresets, onReset }: CalculatorFormProps) {
  const form = useCameraForm(camera, onEdit);
  return (
    <CameraForm
      form={form}
      sideMargin={usePageMargin()}
      hasResultsColumn={useIsWideLayout()}
      onEditPresets={onEditPresets}
    >
      <Levels2025Section form={form} />
      <SaveTemplateButton form={form} />
      <Button label="Reset calculator" variant="plain" onPress={onReset} />
    </CameraForm>
  );
}
