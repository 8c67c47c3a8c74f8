import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../../core/ui/IconButton';
import { LayersIcon, Redo2Icon, Undo2Icon } from '../../../core/ui/icons';
import { ScreenHeader } from '../../../core/ui/ScreenHeader';
import { MAX_FIXED_FONT_SCALE, typography } from '../../../core/ui/tokens';
import { formatCount } from '../../../core/units/formatCount';
import { useFormatter } from '../../../core/units/useFormatter';
import { selectCabling } from '../../cabling/cableTotals';
import { describePlan } from '../../cabling/describePlan';
import { measureText } from '../../drawing/textLayout';
import { useSettings } from '../../settings/useSettings';
import { LayersSheet } from '../panels/LayersSheet';
import { useEditor, useEditorState } from '../store/useEditor';

/** The width that the back button, the actions and the margins take. */
const HEADER_CONTROLS_WIDTH_DP = 204;

/** The fullest summary of the plan that fits on one line. */
function useTotalsText(): string {
  const formatter = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = width - HEADER_CONTROLS_WIDTH_DP;
  const project = useEditorState((state) => state.project);
  const document = useEditorState((state) => state.document);
  const total = selectCabling(project, useSettings()).totalsByPlanId.get(document.plan.id);
  const fontSize = typography.caption.fontSize * Math.min(fontScale, MAX_FIXED_FONT_SCALE);
  const candidateTexts = [
    describePlan(document, total, formatter),
    describePlan(document, total, formatter, { isCompact: true }),
  ];
  const isMeasured = total && total.routeCount > 0 && total.unmeasuredCount === 0;
  const shortestText = isMeasured
    ? `${formatter.formatLength(total.lengthM)} cable`
    : formatCount(document.cameras.length, 'camera');
  return (
    candidateTexts.find((text) => measureText(text, fontSize) <= availableWidth) ?? shortestText
  );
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
