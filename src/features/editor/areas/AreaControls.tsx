import { useState } from 'react';
import { CrosshairIcon, PenLineIcon, ScanIcon } from '../../../core/ui/icons';
import { FloatingButton } from '../controls/FloatingButton';
import { SketchControls } from '../controls/SketchControls';
import { FillGapsSheet, type FillSettings } from '../coverage/FillGapsSheet';
import { isEditable } from '../document/entities';
import { useEditor, useEditorState, useToolState } from '../store/useEditor';
import { removeLastPoint } from '../tools/polylineSketch';
import { setAreaMode, setAreaPhase } from './areaCommands';
import { areaTool, findProposal, finishOutline, getAreaMode } from './areaTool';

const MODES = [
  { mode: 'room', label: 'Room', icon: ScanIcon },
  { mode: 'draw', label: 'Draw', icon: PenLineIcon },
  { mode: 'inspect', label: 'Inspect', icon: CrosshairIcon },
] as const;

export function AreaControls() {
  const editor = useEditor();
  const state = useToolState(areaTool);
  const document = useEditorState((editorState) => editorState.document);
  // Kept here, so that trying again after a proposal starts from the same camera and target.
  const [fillSettings, setFillSettings] = useState<FillSettings>({});
  const activeMode = getAreaMode(state, document);

  const proposal = findProposal(state, document);
  if (proposal?.cameras.length === 0) return null;
  if (proposal) {
    const isBeforeShown = state.phase === 'proposal' && state.isBeforeShown;
    return ['Before', 'After'].map((label) => (
      <FloatingButton
        key={label}
        label={label}
        isSelected={isBeforeShown === (label === 'Before')}
        onPress={() =>
          editor.updateTool(areaTool, (current) => ({
            state: { ...current, isBeforeShown: label === 'Before' },
          }))
        }
      />
    ));
  }
  if (state.phase === 'outline' && activeMode === 'draw') {
    const sketch = removeLastPoint(state.sketch);
    return (
      <SketchControls
        canFinish={state.sketch.points.length > 2}
        onFinish={() => editor.updateTool(areaTool, finishOutline)}
        onRemoveLastPoint={() =>
          setAreaPhase(
            editor,
            sketch.points.length > 0 ? { phase: 'outline', sketch } : { phase: 'idle' },
          )
        }
      />
    );
  }
  return (
    <>
      {MODES.map(({ mode, label, icon }) => (
        <FloatingButton
          key={mode}
          label={label}
          icon={icon}
          isSelected={mode === activeMode}
          disabled={mode !== 'inspect' && !isEditable(document.plan, 'areas')}
          onPress={() => setAreaMode(editor, mode)}
        />
      ))}
      {state.phase === 'fillOptions' && (
        <FillGapsSheet
          initialAreaIds={state.areaIds}
          settings={fillSettings}
          onSettingsChange={setFillSettings}
          onPropose={(proposal) =>
            setAreaPhase(editor, { phase: 'proposal', proposal, isBeforeShown: false })
          }
          onClose={() => setAreaPhase(editor, { phase: 'idle' })}
        />
      )}
    </>
  );
}
