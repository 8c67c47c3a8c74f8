import { useState } from 'react';
import { IconButton } from '../../../core/ui/IconButton';
import { LayersIcon, Redo2Icon, Undo2Icon } from '../../../core/ui/icons';
import { ScreenHeader } from '../../../core/ui/ScreenHeader';
import { formatCount } from '../../../core/units/formatCount';
import { useFormatter } from '../../../core/units/useFormatter';
import { formatShortCableTotal } from '../../cabling/cableText';
import { selectCabling } from '../../cabling/cableTotals';
import { useSettings } from '../../settings/useSettings';
import { LayersSheet } from '../panels/LayersSheet';
import { useEditor, useEditorState } from '../store/useEditor';

/** "5 cameras · 148.2 m cable". An uncalibrated plan counts its cables instead. */
function useTotalsText(): string {
  const settings = useSettings();
  const formatter = useFormatter();
  const project = useEditorState((state) => state.project);
  const { plan, cameras, routes } = useEditorState((state) => state.document);
  const camerasText = formatCount(cameras.length, 'camera');
  if (routes.length === 0) return camerasText;
  if (plan.pxPerMetre === undefined)
    return `${camerasText} · ${formatCount(routes.length, 'cable')}`;
  const total = selectCabling(project, settings).totalsByPlanId.get(plan.id);
  return `${camerasText} · ${formatShortCableTotal(total, formatter)} cable`;
}

export function EditorHeader({ onBack }: { onBack: () => void }) {
  const editor = useEditor();
  const name = useEditorState(({ document }) => document.plan.name);
  const canUndo = useEditorState(({ history }) => history.past.length > 0);
  const canRedo = useEditorState(({ history }) => history.future.length > 0);
  const totalsText = useTotalsText();
  const [isLayersOpen, setIsLayersOpen] = useState(false);

  return (
    <>
      <ScreenHeader
        title={name}
        subtitle={totalsText}
        headerTone="surface"
        onBack={onBack}
        actions={
          <>
            <IconButton
              icon={Undo2Icon}
              accessibilityLabel="Undo"
              disabled={!canUndo}
              onPress={() => editor.undo()}
            />
            <IconButton
              icon={Redo2Icon}
              accessibilityLabel="Redo"
              disabled={!canRedo}
              onPress={() => editor.redo()}
            />
            <IconButton
              icon={LayersIcon}
              accessibilityLabel="Layers"
              onPress={() => setIsLayersOpen(true)}
            />
          </>
        }
      />
      {isLayersOpen && <LayersSheet onClose={() => setIsLayersOpen(false)} />}
    </>
  );
}
