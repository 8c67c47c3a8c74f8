import { useTheme } from '../../../core/ui/theme';
import { lightColors, type Colors } from '../../../core/ui/tokens';
import { useEditorState } from '../store/useEditor';

/** The colours of handles and sketches. A plan image is light in both themes. */
export function useOverlayColors(): Colors {
  const { colors } = useTheme();
  const hasImage = useEditorState(({ document }) => document.plan.imageUri !== undefined);
  return hasImage ? lightColors : colors;
}
