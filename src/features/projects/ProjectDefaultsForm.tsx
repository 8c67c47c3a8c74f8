import type { ReactNode } from 'react';
import { useProjectDocument, useProjectSession } from '../../core/database/useProjectSession';
import type { CableAllowances } from '../../core/model/cableRoute';
import { FACE_HEIGHT_M, projectSchema, type Project } from '../../core/model/project';
import { Button } from '../../core/ui/Button';
import { Card } from '../../core/ui/Card';
import { ChipGroup } from '../../core/ui/Chip';
import { Columns } from '../../core/ui/Columns';
import { FieldRow } from '../../core/ui/FieldRow';
import { LengthField } from '../../core/ui/LengthField';
import { NumberField } from '../../core/ui/NumberField';
import { SectionHeader } from '../../core/ui/SectionHeader';
import { useDialogs } from '../../core/ui/useDialogs';
import { useToast } from '../../core/ui/useToast';
import { formatCount } from '../../core/units/formatCount';
import {
  applyRecordingToCameras,
  countCamerasWithOtherRecording,
  updateProject,
} from './projectEdits';

const recordingShape = projectSchema.shape.recordingDefaults.unwrap().shape;

const TARGET_OPTIONS = [
  { value: FACE_HEIGHT_M, label: 'Faces' },
  { value: 0.5, label: 'Number plates' },
  { value: 0, label: 'Floor' },
];

interface ProjectDefaultsFormProps {
  /** The fields belong to the cabling feature, so the page passes them in. */
  renderCableFields: (onChange: (patch: Partial<CableAllowances>) => void) => ReactNode;
}

/** Stores each valid edit at once. */
export function ProjectDefaultsForm({ renderCableFields }: ProjectDefaultsFormProps) {
  const session = useProjectSession();
  const dialogs = useDialogs();
  const showToast = useToast();
  const { targetHeightM, recordingDefaults } = useProjectDocument((document) => document.project);
  const differingCount = useProjectDocument(countCamerasWithOtherRecording);
  const differingCameras = formatCount(differingCount, 'camera');

  function editProject(createPatch: (project: Project) => Partial<Project>) {
    session.update((document) => updateProject(document, createPatch(document.project)));
  }
  const setTargetHeight = (heightM: number) => editProject(() => ({ targetHeightM: heightM }));
  const editRecording = (patch: Project['recordingDefaults']) =>
    editProject((project) => ({ recordingDefaults: { ...project.recordingDefaults, ...patch } }));
  const editCable = (patch: Partial<CableAllowances>) =>
    editProject((project) => ({ cableDefaults: { ...project.cableDefaults, ...patch } }));

  async function applyToExistingCameras() {
    const isConfirmed = await dialogs.askConfirmation({
      title: `Change ${differingCameras}?`,
      message: 'Their own recording settings are replaced with these defaults.',
      confirmLabel: 'Change',
    });
    if (!isConfirmed) return;
    session.update(applyRecordingToCameras);
    showToast({ message: `${differingCameras} changed` });
  }

  const coverageSection = (
    <>
      <SectionHeader
        title="Coverage"
        description="Every cone in this project shows what its camera sees at this height."
      />
      <Card>
        <ChipGroup
          label="What must be seen"
          options={TARGET_OPTIONS}
          value={targetHeightM}
          onChange={setTargetHeight}
        />
        <LengthField
          label="Target height"
          schema={projectSchema.shape.targetHeightM}
          value={targetHeightM}
          onChange={setTargetHeight}
        />
      </Card>
    </>
  );

  const recordingSection = (
    <>
      <SectionHeader
        title="Recording"
        description="For new cameras. Left empty, each keeps the value of its model."
      />
      <Card>
        <FieldRow>
          <NumberField
            label="Hours per day"
            unit="h"
            placeholder="Not set"
            schema={recordingShape.hoursPerDay}
            value={recordingDefaults?.hoursPerDay}
            onChange={(hoursPerDay) => editRecording({ hoursPerDay })}
          />
          <NumberField
            label="Retention"
            unit="days"
            placeholder="Not set"
            schema={recordingShape.retentionDays}
            value={recordingDefaults?.retentionDays}
            onChange={(retentionDays) => editRecording({ retentionDays })}
          />
        </FieldRow>
        {differingCount > 0 && (
          <Button
            label={`Apply to ${formatCount(differingCount, 'existing camera')}`}
            variant="secondary"
            size="compact"
            onPress={() => void applyToExistingCameras()}
          />
        )}
      </Card>
    </>
  );

  const cableSection = (
    <>
      <SectionHeader
        title="Cable"
        description="For new cables. Those already drawn keep their values."
      />
      <Card>{renderCableFields(editCable)}</Card>
    </>
  );

  return (
    <Columns
      first={
        <>
          {coverageSection}
          {recordingSection}
        </>
      }
      second={cableSection}
    />
  );
}
