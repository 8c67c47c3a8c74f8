import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { openRepositories, type Repositories } from '../../core/database/repositories';
import type { Services } from '../../core/services/services';
import { useServices } from '../../core/services/useServices';
import { seedCameraLibrary } from '../../features/cameras/seedCameraLibrary';

type LaunchState =
  | { readonly status: 'loading' }
  | { readonly status: 'error'; readonly error: unknown }
  | { readonly status: 'ready'; readonly repositories: Repositories };

async function launchApp(services: Services): Promise<LaunchState> {
  try {
    const repositories = await openRepositories(services);
    // A failed seed, as on a full disk, must not block the projects. The next launch retries it.
    await seedCameraLibrary(repositories).catch(() => {});
    return { status: 'ready', repositories };
  } catch (error) {
    return { status: 'error', error };
  }
}

/** Opens the stored data, and saves open projects whenever the app leaves the foreground. */
export function useLaunch(): LaunchState & { retry: () => void } {
  const services = useServices();
  const [state, setState] = useState<LaunchState>({ status: 'loading' });

  useEffect(() => {
    if (state.status === 'loading') void launchApp(services).then(setState);
  }, [services, state]);

  useEffect(() => {
    if (state.status !== 'ready') return;
    const { sessions } = state.repositories;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void sessions.saveAll();
    });
    return () => {
      subscription.remove();
      // Android unmounts the app when it destroys the activity, and keeps JavaScript running.
      void sessions.saveAll().then(() => sessions.closeAll());
    };
  }, [state]);

  return { ...state, retry: () => setState({ status: 'loading' }) };
}
