import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../../core/ui/IconButton';
import { LayersIcon, Redo2Icon, Undo2Icon } from '../../../core/ui/icons';
import { ScreenHeader } from '../../../core/ui/ScreenHeader';
import { typography } from '../../../core/ui/tokens';
import { useFormatter } from '../../../core/units/useFormatter';
import { selectCabling } from '../../cabling/cableTotals';
import { describePlan } from '../../cabling/describePlan';
import { measureText } from '../../drawing/textLayout';
import { useSettings } from '../../settings/useSettings';
import { LayersSheet } from '../panels/LayersSheet';
import { useEditor, useEditorState } from '../store/useEditor';

/** The width that the back button, the actions and the margins take. */
const HEADER_CONTROLS_WIDTH = 204;

function useTotalsText(): string {
  const formatter = useFormatter();
  const availableWidth = useWindowDimensions().width - HEADER_CONTROLS_WIDTH;
  const project = useEditorState((state) => state.project);
  const document = useEditorState((state) => state.document);
  const total = selectCabling(project, useSettings()).totalsByPlanId.get(document.plan.id);
  const fullText = describePlan(document, total, formatter);
  const isCompact = measureText(fullText, typography.caption.fontSize) > availableWidth;
  return isCompact ? describePlan(document, total, formatter, { isCompact }) : fullText;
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
