import { View } from 'react-native';
import { Text } from '../../../core/ui/Text';
import { createThemedStyles } from '../../../core/ui/theme';
import { MAX_FIXED_FONT_SCALE, radii, spacing } from '../../../core/ui/tokens';
import { useFormatter } from '../../../core/units/useFormatter';
import type { Optics } from '../../optics/lens';
import { CameraSummary } from '../details/CameraSummary';
import { ANGLE_ROWS, NO_RESULT } from './resultRows';

interface FloatingResultsProps {
  camera: Optics | undefined;
  sideMargin: number;
}

/** Repeats the results above the inputs once the table has scrolled away. */
export function FloatingResults({ camera, sideMargin }: FloatingResultsProps) {
  const styles = useStyles();
  const formatter = useFormatter();
  const angles = ANGLE_ROWS.map(
    ({ name, formatValue }) => `${name} ${camera ? formatValue(camera, formatter) : NO_RESULT}`,
  );

  return (
    <View aria-hidden style={[styles.bar, { left: sideMargin, right: sideMargin }]}>
      <CameraSummary camera={camera} />
      <Text variant="micro" color="textMuted" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {angles.join(' · ')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0px 8px 12px -6px rgba(15, 23, 40, 0.22)',
  },
}));
