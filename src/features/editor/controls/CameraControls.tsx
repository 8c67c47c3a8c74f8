import { useMemo, useState } from 'react';
import type { CameraSpecification } from '../../../core/model/camera';
import type { CameraTemplate } from '../../../core/model/cameraTemplate';
import { CctvIcon, ChevronDownIcon } from '../../../core/ui/icons';
import type { Formatter } from '../../../core/units/formatter';
import { joinParts } from '../../../core/units/joinParts';
import { useFormatter } from '../../../core/units/useFormatter';
import { applyRecordingDefaults } from '../../cameras/createCamera';
import { TemplatePicker } from '../../cameras/templates/TemplatePicker';
import { formatOpticsSummary } from '../../optics/cameraSummary';
import { useEditor, useEditorState, useToolState } from '../store/useEditor';
import { cameraTool, getSourceSpecification, type CameraToolState } from '../tools/cameraTool';
import { FloatingButton } from './FloatingButton';

/** The model, and the parts of its optics that the model's name does not state. */
function describeCamera(specification: CameraSpecification, formatter: Formatter): string {
  const { model = '' } = specification;
  const opticsParts = formatOpticsSummary(specification, formatter).split(' · ');
  return joinParts(model, ...opticsParts.filter((part) => !model.includes(part)));
}

/** Shows what the next camera will be, and offers My cameras instead. */
export function CameraControls() {
  const editor = useEditor();
  const formatter = useFormatter();
  const { source } = useToolState(cameraTool);
  const project = useEditorState((state) => state.project);
  const document = useEditorState((state) => state.document);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const specification = useMemo(
    () => getSourceSpecification(source, { project, document }),
    [source, project, document],
  );
  const label = describeCamera(specification, formatter);

  function selectTemplate(template: CameraTemplate) {
    const chosen = applyRecordingDefaults(template.specification, project.project);
    editor.updateTool<CameraToolState>(cameraTool, () => ({
      state: { source: { kind: 'template', specification: chosen } },
    }));
    setIsPickerOpen(false);
  }

  return (
    <>
      <FloatingButton
        label={label}
        accessibilityLabel={`Next camera: ${label}`}
        icon={CctvIcon}
        trailingIcon={ChevronDownIcon}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TemplatePicker onSelect={selectTemplate} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
