import { View } from 'react-native';
import { Logo } from '../core/ui/Logo';
import { createThemedStyles } from '../core/ui/theme';
import { lightColors } from '../core/ui/tokens';

/** Continues the native launch screen while the database opens. */
export function LaunchPage() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Opening Sightcone" style={styles.container}>
      <Logo size={120} />
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: lightColors.text,
  },
}));
