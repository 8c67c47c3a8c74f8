import { View } from 'react-native';
import { Text } from '../../../core/ui/Text';
import { createThemedStyles, useTheme } from '../../../core/ui/theme';
import { spacing } from '../../../core/ui/tokens';
import { computeMapPercentages, type CoverageMap } from '../../coverage/coverageMap';
import { computeMapColors } from '../../drawing/coverageMapLayer';
import { getDrawingPalette } from '../../drawing/palette';
import { DORI_LEVELS, DORI_LEVELS_NEAR_TO_FAR } from '../../optics/doriLevels';
import { useEditorState } from '../store/useEditor';

/** A bar of the map's shares, with their key. It takes the colours that the canvas uses. */
export function CoverageLegend({ map }: { map: CoverageMap }) {
  const styles = useStyles();
  const plan = useEditorState(({ document }) => document.plan);
  const palette = getDrawingPalette(plan, useTheme().isDark);
  const levelColors = computeMapColors(plan, palette);
  const percentages = computeMapPercentages(map);
  const entries = [
    ...DORI_LEVELS_NEAR_TO_FAR.map((level) => ({
      label: level as string,
      name: DORI_LEVELS[level].name,
      pct: percentages[level],
      backgroundColor: levelColors[level],
    })),
    { label: 'Blind', name: 'Blind', pct: percentages.blind, backgroundColor: palette.blindSpot },
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={entries.map(({ name, pct }) => `${name} ${pct}%`).join(', ')}
      style={styles.legend}
    >
      <View style={styles.bar}>
        {entries.map(
          ({ label, pct, backgroundColor }) =>
            pct > 0 && <View key={label} style={{ flex: pct, backgroundColor }} />,
        )}
      </View>
      <View style={styles.key}>
        {entries.map(({ label, pct, backgroundColor }) => (
          <View key={label} style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <Text variant="caption" color="textMuted">{`${label} ${pct}%`}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: { gap: spacing.sm },
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: 4, overflow: 'hidden' },
  key: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: {
    width: 11,
    height: 11,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
