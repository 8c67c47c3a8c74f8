import { StyleSheet } from 'react-native';
import { getUserMessage } from '../model/userFacingError';
import { Banner } from '../ui/Banner';
import { spacing } from '../ui/tokens';
import { useHasSaveFailed, useProjectSession } from './useProjectSession';

export function SaveFailureBanner() {
  const session = useProjectSession();
  if (!useHasSaveFailed()) return null;
  const { saveError } = session.store.getState();
  return (
    <Banner
      tone="danger"
      title="Not saved"
      message={getUserMessage(saveError, 'Your changes are kept while the app stays open.')}
      actionLabel="Retry"
      onPress={() => void session.save()}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } });
