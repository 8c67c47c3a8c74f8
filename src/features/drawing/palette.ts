import type { Plan } from '../../core/model/plan';
import { darkColors, lightColors, type Colors } from '../../core/ui/tokens';

function createPalette(colors: Colors, coneOpacityFactor: number) {
  return {
    /** A translucent fill needs more opacity to show on dark paper. */
    coneOpacityFactor,
    paper: colors.surface,
    ink: colors.text,
    mutedInk: colors.textMuted,
    border: colors.border,
    accent: colors.accent,
    onAccent: colors.onAccent,
    cable: colors.cable,
    onCable: lightColors.surface,
    area: colors.success,
    blindSpot: colors.danger,
    level: colors.level,
    onLevel: colors.onLevel,
  };
}

export type DrawingPalette = Readonly<ReturnType<typeof createPalette>>;

export const LIGHT_PALETTE: DrawingPalette = createPalette(lightColors, 1);
const DARK_PALETTE: DrawingPalette = createPalette(darkColors, 1.5);

/** A plan image is usually white, so it takes the light palette in both themes. */
export function getDrawingPalette(
  plan: Pick<Plan, 'imageUri'>,
  isDarkTheme: boolean,
): DrawingPalette {
  return isDarkTheme && plan.imageUri === undefined ? DARK_PALETTE : LIGHT_PALETTE;
}
