import { memo, useState } from 'react';
import { Button } from '../../../core/ui/Button';
import { FieldRow } from '../../../core/ui/FieldRow';
import { BookmarkIcon, CrosshairIcon } from '../../../core/ui/icons';
import type { CameraEdit } from '../cameraEdit';
import { LensSizingSheet } from '../sizing/LensSizingSheet';
import { createTemplateEdit } from '../templates/templateEdit';
import { TemplatePicker } from '../templates/TemplatePicker';
import type { CameraFormState } from './useCameraForm';

type SheetName = 'templates' | 'sizing';

interface CameraChoicesProps {
  form: CameraFormState;
  targetHeightM: number;
}

/** The two ways to fill the form without typing. */
export function CameraChoices({ form, targetHeightM }: CameraChoicesProps) {
  const [openSheet, setOpenSheet] = useState<SheetName>();
  const closeSheet = () => setOpenSheet(undefined);

  function applyChoice(edit: CameraEdit) {
    form.applyEdit(edit);
    closeSheet();
  }

  return (
    <>
      <ChoiceButtons onOpen={setOpenSheet} />
      {openSheet === 'templates' && (
        <TemplatePicker
          onSelect={({ specification }) => applyChoice(createTemplateEdit(specification))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'sizing' && (
        <LensSizingSheet
          camera={form.camera}
          targetHeightM={targetHeightM}
          onApply={applyChoice}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const ChoiceButtons = memo(function ChoiceButtons({
  onOpen,
}: {
  onOpen: (sheet: SheetName) => void;
}) {
  return (
    <FieldRow>
      <Button
        label="My cameras"
        icon={BookmarkIcon}
        variant="secondary"
        size="compact"
        onPress={() => onOpen('templates')}
      />
      <Button
        label="Size a lens"
        icon={CrosshairIcon}
        variant="secondary"
        size="compact"
        onPress={() => onOpen('sizing')}
      />
    </FieldRow>
  );
});
