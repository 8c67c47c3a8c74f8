import { lightColors } from '../../../core/ui/tokens';

export interface TextStyle {
  readonly sizePt: number;
  readonly lineHeightPt: number;
  readonly weight: 400 | 600;
  readonly color: string;
}

const { text, textMuted, accent, warning } = lightColors;

/** The one source for both the CSS and the measurement. Line heights are whole CSS pixels. */
export const TEXT_STYLES = {
  display: { sizePt: 36, lineHeightPt: 40.5, weight: 600, color: text },
  title: { sizePt: 20, lineHeightPt: 25.5, weight: 600, color: text },
  heading: { sizePt: 13, lineHeightPt: 18, weight: 600, color: text },
  eyebrow: { sizePt: 11, lineHeightPt: 15, weight: 600, color: accent },
  lead: { sizePt: 12, lineHeightPt: 17.25, weight: 400, color: textMuted },
  body: { sizePt: 9.5, lineHeightPt: 15, weight: 400, color: text },
  bodyStrong: { sizePt: 9.5, lineHeightPt: 15, weight: 600, color: text },
  cell: { sizePt: 8.5, lineHeightPt: 12, weight: 400, color: text },
  cellStrong: { sizePt: 8.5, lineHeightPt: 12, weight: 600, color: text },
  warning: { sizePt: 8.5, lineHeightPt: 12, weight: 600, color: warning },
  note: { sizePt: 8, lineHeightPt: 12, weight: 400, color: textMuted },
  detail: { sizePt: 7.5, lineHeightPt: 10.5, weight: 400, color: textMuted },
  columnTitle: { sizePt: 7.5, lineHeightPt: 10.5, weight: 600, color: textMuted },
} as const satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;
