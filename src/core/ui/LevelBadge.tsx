import { StyleSheet, View } from 'react-native';
import type { DoriLevel } from '../model/fields';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii } from './tokens';

/** A level's colour with its letter, so that colour is never the only cue. */
export function LevelBadge({ level, size = 22 }: { level: DoriLevel; size?: number }) {
  const { colors, isDark } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: colors.level[level] },
        // The darkest level is almost the colour of a dark card.
        isDark && level === 'D' && { borderWidth: 1, borderColor: colors.level.O },
      ]}
    >
      <Text
        variant="micro"
        weight="bold"
        allowFontScaling={false}
        style={{ color: colors.onLevel[level] }}
      >
        {level}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.badge },
});
