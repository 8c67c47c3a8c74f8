import type { ComponentProps } from 'react';
import { Text } from '../../../core/ui/Text';

const MAX_FONT_SCALE = 1.3;

/** Text in a panel that explains the map. It grows less than other text, so the map stays in view. */
export function PanelText(props: ComponentProps<typeof Text>) {
  return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}
