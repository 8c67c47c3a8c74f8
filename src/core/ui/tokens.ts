// Plain data with no React Native import: the PDF report reads these values too.
import type { DoriLevel } from '../model/fields';

const INK = '#0F1728';
const WHITE = '#FFFFFF';

type LevelColors = Readonly<Record<DoriLevel, string>>;

const lightRoleColors = {
  background: '#F4F6F9',
  surface: WHITE,
  surfaceMuted: '#EBEEF4',
  surfaceRaised: WHITE,
  border: '#E0E4EC',
  borderStrong: '#8791A5',
  text: INK,
  textMuted: '#566176',
  accent: '#2456E6',
  accentMuted: '#E8EEFE',
  onAccent: WHITE,
  warning: '#9A4A00',
  warningMuted: '#FFF1DF',
  danger: '#C62A2A',
  dangerMuted: '#FDECEC',
  success: '#0B7A4B',
  successMuted: '#E5F6ED',
  cable: '#E8650C',
  scrim: 'rgba(15, 23, 40, 0.45)',
};

export type ColorName = keyof typeof lightRoleColors;

export interface Colors extends Readonly<Record<ColorName, string>> {
  /** One hue in four lightnesses, which stay distinct in greyscale. */
  readonly level: LevelColors;
  /** Text drawn on the matching `level` colour. */
  readonly onLevel: LevelColors;
}

export const lightColors: Colors = {
  ...lightRoleColors,
  level: { I: '#1B2A8F', R: '#2456E6', O: '#3FA0F0', D: '#A6DCF5' },
  onLevel: { I: WHITE, R: WHITE, O: INK, D: INK },
};

export const darkColors: Colors = {
  background: '#0B101B',
  surface: '#161D2C',
  surfaceMuted: '#222B3E',
  surfaceRaised: '#3A4661',
  border: '#283248',
  borderStrong: '#66738E',
  text: '#F1F4FA',
  textMuted: '#9AA6BC',
  accent: '#7EA2FF',
  accentMuted: '#1D2B52',
  onAccent: '#0B101B',
  warning: '#FFB866',
  warningMuted: '#38260F',
  danger: '#FF6B6B',
  dangerMuted: '#3B1A20',
  success: '#4FD69C',
  successMuted: '#12322A',
  cable: '#E8650C',
  scrim: 'rgba(0, 0, 0, 0.62)',
  level: { I: '#9CC0FF', R: '#3F76E8', O: '#23478C', D: '#1B2C4D' },
  onLevel: { I: INK, R: '#000000', O: WHITE, D: WHITE },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { badge: 6, chip: 10, field: 12, button: 14, card: 16, sheet: 24 } as const;

export const MIN_TOUCH_SIZE_DP = 44;
export const MAX_CONTENT_WIDTH_DP = 772;
export const MAX_SHEET_WIDTH_DP = 560;
export const MAX_FONT_SCALE = 2;
/** For text that does not scroll. */
export const MAX_FIXED_FONT_SCALE = 1.3;
export const MOTION_DURATION_MS = 200;
export const floatingShadow = '0px 4px 16px rgba(15, 23, 40, 0.16)';

/** PostScript names, which are also the file names that Android resolves. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof typography;
