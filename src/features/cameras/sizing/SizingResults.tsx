import { View } from 'react-native';
import { Stack } from '../../../core/ui/Stack';
import { Text } from '../../../core/ui/Text';
import { createThemedStyles } from '../../../core/ui/theme';
import { radii } from '../../../core/ui/tokens';
import { useFormatter } from '../../../core/units/useFormatter';
import type { LensSizing } from '../../optics/lensSizing';
import { NO_RESULT } from '../results/resultRows';

export function SizingResults({ sizing }: { sizing: LensSizing | undefined }) {
  const styles = useStyles();
  const formatter = useFormatter();
  const figures = [
    { name: 'Focal length', text: sizing && `${formatter.formatNumber(sizing.fMm, 2)} mm` },
    { name: 'Tilt', text: sizing && formatter.formatAngle(sizing.tiltDeg) },
    { name: 'Scene width', text: sizing && formatter.formatLength(sizing.sceneWidthM) },
  ];

  return (
    <Stack direction="row" justify="space-between" wrap style={styles.panel}>
      {figures.map(({ name, text = NO_RESULT }) => (
        <View key={name} accessible aria-label={`${name}: ${text}`}>
          <Text variant="caption" color="textMuted">
            {name}
          </Text>
          <Text variant="title" color="accent">
            {text}
          </Text>
        </View>
      ))}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { padding: 14, borderRadius: radii.card, backgroundColor: colors.accentMuted },
}));
