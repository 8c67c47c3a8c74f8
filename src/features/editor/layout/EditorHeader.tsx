import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../../core/ui/IconButton';
import { LayersIcon, Redo2Icon, Undo2Icon } from '../../../core/ui/icons';
import { ScreenHeader } from '../../../core/ui/ScreenHeader';
import { useFormatter } from '../../../core/units/useFormatter';
import { selectCabling } from '../../cabling/cableTotals';
import { describePlan } from '../../cabling/describePlan';
import { useSettings } from '../../settings/useSettings';
import { LayersSheet } from '../panels/LayersSheet';
import { useEditor, useEditorState } from '../store/useEditor';

const MIN_FULL_TOTALS_WIDTH = 380;

function useTotalsText(): string {
  const project = useEditorState((state) => state.project);
  const document = useEditorState((state) => state.document);
  const { totalsByPlanId } = selectCabling(project, useSettings());
  const isCompact = useWindowDimensions().width < MIN_FULL_TOTALS_WIDTH;
  return describePlan(document, totalsByPlanId.get(document.plan.id), useFormatter(), {
    isCompact,
  });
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
