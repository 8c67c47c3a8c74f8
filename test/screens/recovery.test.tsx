import { act, render, screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { AppState } from 'react-native';
import { App } from '../../src/App';
import { findCanvas } from '../support/drivers/canvasDriver';
import { createTestServices } from '../support/services/createTestServices';
import {
  createCamera,
  createPlanDocument,
  createProjectDocument,
  createRoute,
} from '../support/data/factories';
import { createPngBytes } from '../support/data/pngBytes';
import { pressButton, renderApp } from '../support/drivers/renderApp';

describe('launch', () => {
  it('explains a database from a newer version', async () => {
    const services = createTestServices();
    services.databaseSource.storedVersion = 2;

    render(<App services={services} />);

    expect(await screen.findByText('Update Sightcone to continue')).toBeOnTheScreen();
  });

  it('starts with no projects, once confirmed, when images remain without a database', async () => {
    await renderApp({ files: { 'images/plan.png': createPngBytes() } });
    await pressButton('Start with no projects');

    await pressButton('Delete and start');

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  it('opens the database on a second try after a failure', async () => {
    const services = createTestServices();
    jest.spyOn(services.databaseSource, 'openAdapter').mockRejectedValueOnce(new Error('locked'));
    await renderApp({ services });

    await pressButton('Try again');

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });
});

describe('a project whose data crashes its screens', () => {
  const damagedPlan = createPlanDocument({ routes: [createRoute({ points: null })] });
  const projects = [
    createProjectDocument({ project: { id: 'damaged', name: 'Depot' }, plans: [damagedPlan] }),
    createProjectDocument(),
  ];

  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('shows the recovery screen', async () => {
    await renderApp({ projects });

    await pressButton(/^Depot/);

    expect(await screen.findByText('This screen stopped working')).toBeOnTheScreen();
  });

  it('leaves the other projects usable', async () => {
    await renderApp({ projects });
    await pressButton(/^Depot/);

    await pressButton('Back to projects');
    await pressButton(/^Corner shop/);

    expect(await screen.findByRole('button', { name: 'Add plan' })).toBeOnTheScreen();
  });
});

describe('an edit that could not be saved', () => {
  async function placeCameraWhileWritesFail() {
    const plans = [createPlanDocument({ cameras: [createCamera()] })];
    const app = await renderApp({ projects: [createProjectDocument({ plans })] });
    await pressButton(/^Corner shop/);
    await pressButton(/^Ground floor/);
    const canvas = await findCanvas();
    await app.services.databaseSource.failWrites();
    await pressButton('Camera');
    await canvas.tap({ x: 400, y: 400 });
    await screen.findByText('Not saved');
    return app;
  }

  async function leaveProject() {
    await pressButton('Back');
    await screen.findByRole('button', { name: 'Add plan' });
    await pressButton('Back');
  }

  it('asks before leaving the project', async () => {
    await placeCameraWhileWritesFail();

    await leaveProject();

    expect(await screen.findByText('Your last changes are not saved')).toBeOnTheScreen();
  });

  it('lets the user leave after asking', async () => {
    await placeCameraWhileWritesFail();
    await leaveProject();

    await pressButton('Leave anyway');

    expect(await screen.findByRole('button', { name: 'New project' })).toBeOnTheScreen();
  });

  it('is in the backup that the question offers', async () => {
    const { services } = await placeCameraWhileWritesFail();
    await leaveProject();

    await pressButton('Export backup');

    await waitFor(() => expect(services.sharer.sharedFiles).toHaveLength(1));
    const entries = unzipSync(services.sharer.sharedFiles[0].bytes);
    expect(JSON.parse(strFromU8(entries['project.json'])).cameras).toHaveLength(2);
  });

  it('is saved when Android destroys the activity', async () => {
    const app = await placeCameraWhileWritesFail();
    await app.services.databaseSource.restoreWrites();

    await app.restart();

    expect(await screen.findByRole('button', { name: /2 cameras/ })).toBeOnTheScreen();
  });

  it('is saved when the app goes to the background', async () => {
    const app = await placeCameraWhileWritesFail();
    await app.services.databaseSource.restoreWrites();
    const listeners = jest.mocked(AppState.addEventListener).mock.calls;

    await act(async () => listeners.forEach(([, listener]) => listener('background')));

    await waitFor(
      async () => expect((await app.loadStoredProject()).plans[0].cameras).toHaveLength(2),
      { timeout: 1000 },
    );
  });
});
