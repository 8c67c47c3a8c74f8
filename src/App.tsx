import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { RepositoriesContext } from './core/database/useRepositories';
import type { Services } from './core/services/services';
import { ServicesContext } from './core/services/useServices';
import { UiProvider } from './core/ui/UiProvider';
import { FormatterProvider } from './features/settings/FormatterProvider';
import { DatabaseErrorPage } from './pages/DatabaseErrorPage';
import { LaunchPage } from './pages/LaunchPage';
import { useLaunch } from './pages/navigation/useLaunch';
import { RootNavigator } from './pages/RootNavigator';

function AppContent() {
  const launch = useLaunch();
  if (launch.status === 'loading') return <LaunchPage />;
  if (launch.status === 'error') {
    return <DatabaseErrorPage error={launch.error} onRetry={launch.retry} />;
  }
  return (
    <RepositoriesContext value={launch.repositories}>
      <FormatterProvider>
        <RootNavigator />
      </FormatterProvider>
    </RepositoriesContext>
  );
}

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <UiProvider>
            <AppContent />
          </UiProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
