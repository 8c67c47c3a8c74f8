import { useState } from 'react';
import { z } from 'zod';
import { collectIds } from '../../../core/collections/collectIds';
import type { CameraSpecification } from '../../../core/model/camera';
import { Banner } from '../../../core/ui/Banner';
import { Button } from '../../../core/ui/Button';
import { Card, ListCard } from '../../../core/ui/Card';
import { CctvIcon, WandSparklesIcon } from '../../../core/ui/icons';
import { ListRow } from '../../../core/ui/ListRow';
import { Sheet } from '../../../core/ui/Sheet';
import { SliderField } from '../../../core/ui/SliderField';
import { useDialogs } from '../../../core/ui/useDialogs';
import { useFormatter } from '../../../core/units/useFormatter';
import { applyRecordingDefaults } from '../../cameras/createCamera';
import { TemplatePicker } from '../../cameras/templates/TemplatePicker';
import { DEFAULT_MIN_COVERAGE_FRACTION } from '../../coverage/areaCoverage';
import { formatCameraSummary } from '../../optics/cameraSummary';
import { isEditable, type IdSet } from '../document/entities';
import { useEditor, useEditorState, useToolState } from '../store/useEditor';
import { cameraTool, getSourceSpecification } from '../tools/cameraTool';
import { AreaChoices } from './AreaChoices';
import { NoAreasState } from './NoAreasState';
import { createProposal, type Proposal } from './proposal';
import { useAreaResults } from './useCoverage';

const MIN_TARGET_PCT = 50;
const targetPctSchema = z.int().min(MIN_TARGET_PCT).max(100);

/** What the user chose. By default, the Camera tool's next camera and the standard target. */
export interface FillSettings {
  readonly template?: { readonly name: string; readonly specification: CameraSpecification };
  readonly targetPct?: number;
}

interface FillGapsSheetProps {
  readonly initialAreaIds?: IdSet;
  readonly settings: FillSettings;
  readonly onSettingsChange: (settings: FillSettings) => void;
  readonly onPropose: (proposal: Proposal) => void;
  readonly onClose: () => void;
}

export function FillGapsSheet({
  initialAreaIds,
  settings,
  onSettingsChange,
  onPropose,
  onClose,
}: FillGapsSheetProps) {
  const editor = useEditor();
  const dialogs = useDialogs();
  const formatter = useFormatter();
  const project = useEditorState((state) => state.project);
  const document = useEditorState((state) => state.document);
  const { source } = useToolState(cameraTool);
  const results = useAreaResults();
  const [areaIds, setAreaIds] = useState(initialAreaIds);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const { template, targetPct = DEFAULT_MIN_COVERAGE_FRACTION * 100 } = settings;
  const specification = template
    ? applyRecordingDefaults(template.specification, project.project)
    : getSourceSpecification(source, { project, document });
  const chosenIds = areaIds ?? collectIds(document.areas);
  const areas = document.areas.filter(({ id }) => chosenIds.has(id));
  const canAddCameras = isEditable(document.plan, 'cameras');

  async function proposeCameras() {
    const options = { areas, specification, minCoverageFraction: targetPct / 100 };
    try {
      const proposal = await dialogs.runWithProgress(
        { title: 'Finding positions' },
        (taskOptions) => createProposal(editor.getContext(), options, taskOptions),
      );
      if (proposal) onPropose(proposal);
    } catch (error) {
      void dialogs.showError('Could not find positions', error);
    }
  }

  if (results.length === 0) {
    return (
      <Sheet title="Fill gaps" onClose={onClose}>
        <NoAreasState />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Fill gaps"
      subtitle="Adds to the cameras already on the plan"
      onClose={onClose}
      footer={
        <Button
          label="Find positions"
          icon={WandSparklesIcon}
          grow
          disabled={areas.length === 0 || !canAddCameras}
          onPress={() => void proposeCameras()}
        />
      }
    >
      {!canAddCameras && <Banner message="Show and unlock Cameras in Layers to add cameras." />}
      <ListCard>
        <ListRow
          icon={CctvIcon}
          title={template?.name ?? (specification.model || 'Camera')}
          subtitle={formatCameraSummary(specification, formatter)}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      <Card>
        <SliderField
          label="Target for each area"
          unit="%"
          min={MIN_TARGET_PCT}
          max={100}
          step={1}
          maxDecimals={0}
          schema={targetPctSchema}
          value={targetPct}
          onChange={(value) => onSettingsChange({ ...settings, targetPct: value })}
        />
      </Card>
      <AreaChoices results={results} chosenIds={chosenIds} onChange={setAreaIds} />
      {isPickerOpen && (
        <TemplatePicker
          onSelect={(chosen) => {
            onSettingsChange({ ...settings, template: chosen });
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}
