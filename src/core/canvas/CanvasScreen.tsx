import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LimitedFontScale } from '../ui/fontScale';
import { KEYBOARD_BAR_HEIGHT } from '../ui/KeyboardBar';
import { Screen } from '../ui/Screen';
import type { ScreenHeaderProps } from '../ui/ScreenHeader';
import { createThemedStyles } from '../ui/theme';
import { spacing } from '../ui/tokens';
import { usePageMargin } from '../ui/useContentStyle';

const SIDE_PANEL_WIDTH_DP = 340;
const MAX_PANEL_HEIGHT_FRACTION = 0.58;

interface CanvasScreenProps extends ScreenHeaderProps {
  readonly canvas: ReactNode;
  /** Buttons, below the controls. */
  readonly footer: ReactNode;
  /** The controls. */
  readonly children: ReactNode;
}

/** A canvas with a panel of controls: below it in portrait, beside it in landscape. */
export function CanvasScreen({ canvas, footer, children, ...headerProps }: CanvasScreenProps) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const pageMargin = usePageMargin();
  const isLandscape = window.width > window.height;
  const sidePanelLayout = {
    width: SIDE_PANEL_WIDTH_DP + insets.right,
    paddingRight: spacing.lg + insets.right,
  };
  const bottomPanelLayout = {
    maxHeight: window.height * MAX_PANEL_HEIGHT_FRACTION,
    paddingHorizontal: pageMargin,
  };
  const buttons = (
    <View style={[styles.buttons, { paddingBottom: spacing.md + insets.bottom }]}>{footer}</View>
  );

  return (
    <Screen {...headerProps} headerTone="surface" isScrollable={false}>
      <LimitedFontScale>
        <View
          style={[styles.body, isLandscape && styles.landscapeBody, { paddingLeft: insets.left }]}
        >
          {canvas}
          {isLandscape ? (
            <View style={[styles.sidePanel, sidePanelLayout]}>
              <KeyboardAwareScrollView
                bottomOffset={KEYBOARD_BAR_HEIGHT + spacing.xl}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.controls}
              >
                {children}
              </KeyboardAwareScrollView>
              {buttons}
            </View>
          ) : (
            <KeyboardStickyView offset={{ opened: insets.bottom - KEYBOARD_BAR_HEIGHT }}>
              <View style={[styles.bottomPanel, bottomPanelLayout]}>
                <ScrollView
                  alwaysBounceVertical={false}
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.controls}
                >
                  {children}
                </ScrollView>
                {buttons}
              </View>
            </KeyboardStickyView>
          )}
        </View>
      </LimitedFontScale>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  body: { flex: 1, backgroundColor: isDark ? colors.background : colors.surfaceMuted },
  landscapeBody: { flexDirection: 'row' },
  bottomPanel: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  sidePanel: {
    paddingLeft: spacing.lg,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  controls: { gap: spacing.md, paddingTop: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, paddingTop: spacing.md },
}));
