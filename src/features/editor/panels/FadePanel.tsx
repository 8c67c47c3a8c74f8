import { View } from 'react-native';
import type { Plan } from '../../../core/model/plan';
import { Button } from '../../../core/ui/Button';
import { PanelHeader } from '../../../core/ui/PanelHeader';
import { Slider } from '../../../core/ui/Slider';
import { useEditor, useEditorState } from '../store/useEditor';
import { selectTool } from '../tools/selectTool';

const MAX_FADE_PCT = 90;

export function getFadePct({ backgroundOpacity }: Plan): number {
  return Math.round((1 - backgroundOpacity) * 100);
}

export function FadePanel() {
  const editor = useEditor();
  const fadePct = useEditorState(({ document }) => getFadePct(document.plan));
  return (
    <View>
      <PanelHeader
        title="Background fade"
        subtitle={`${fadePct}%`}
        actions={
          <Button
            label="Done"
            variant="secondary"
            size="compact"
            onPress={() => editor.activateTool(selectTool)}
          />
        }
      />
      <Slider
        label="Background fade"
        value={fadePct}
        valueText={`${fadePct}%`}
        min={0}
        max={MAX_FADE_PCT}
        step={10}
        onChange={(value) => {
          if (value !== fadePct) editor.updatePlan({ backgroundOpacity: (100 - value) / 100 });
        }}
      />
    </View>
  );
}
