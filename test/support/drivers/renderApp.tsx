import { configure, fireEventAsync, render, screen } from '@testing-library/react-native';
import { seedDatabase, type SeedData } from '../../../dev/seedDatabase';
import { App } from '../../../src/App';
import { openRepositories } from '../../../src/core/database/repositories';
import {
  createTestServices,
  type TestServiceOptions,
  type TestServices,
} from '../services/createTestServices';
import { FakeFileStore } from '../services/FakeFileStore';

// The first render of a screen loads its modules, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

export interface RenderAppOptions extends SeedData, TestServiceOptions {
  /** Stored files by path. Launching deletes those that `projects` and `settings` do not reference. */
  readonly files?: Record<string, Uint8Array>;
  /** Replaces the services that the other options would create. */
  readonly services?: TestServices;
}

async function launchApp(services: TestServices): Promise<void> {
  render(<App services={services} />);
  await screen.findAllByRole('button');
}

/** Renders the whole app, and resolves once its first screen is shown. */
export async function renderApp(options: RenderAppOptions = {}) {
  const services = options.services ?? createTestServices(options);
  // A separate file store keeps this connection's launch cleanup away from the app's files.
  const openStorage = () => openRepositories({ ...services, fileStore: new FakeFileStore() });

  if (options.projects || options.settings) await seedDatabase(await openStorage(), options);
  for (const [path, bytes] of Object.entries(options.files ?? {})) {
    services.fileStore.files.set(path, bytes);
  }
  await launchApp(services);

  return {
    services,
    /** Repositories that read what SQLite holds now, without the app's unsaved edits. */
    openStorage,
    loadStoredProject: async (projectId = 'project-1') =>
      (await openStorage()).projects.loadProject(projectId),
    /** Unmounts the app, and launches it again on the same database and files. */
    async restart(): Promise<void> {
      screen.unmount();
      await launchApp(services);
    },
  };
}

/** Waits for a button with this accessible name, and presses the topmost one. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

/** Waits for a text field with this label, and replaces the text of the topmost one. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  const fields = await screen.findAllByLabelText(label);
  await fireEventAsync.changeText(
    fields.findLast((field) => field.type === 'TextInput')!,
    text,
  );
}

/** Waits for an element with this role and accessible name, and presses the topmost one. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await fireEventAsync.press((await screen.findAllByRole(role, { name })).at(-1)!);
}
