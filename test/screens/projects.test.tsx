import { act, screen, waitFor } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { createCamera, createPlanDocument, createProjectDocument } from '../support/data/factories';
import { fillField, pressButton, pressControl, renderApp } from '../support/drivers/renderApp';

const SHOP = createProjectDocument({
  project: { name: 'Shop', client: 'Acme', updatedAt: '2026-03-02T12:00:00.000Z' },
  plans: [createPlanDocument({ cameras: [createCamera(), createCamera()] })],
});
const DEPOT = createProjectDocument({
  project: { id: 'project-2', name: 'Depot', updatedAt: '2026-03-01T12:00:00.000Z' },
  plans: [],
});

function listShownNames() {
  return screen
    .queryAllByRole('button', { name: /^Actions for / })
    .map(({ props }) => props.accessibilityLabel.replace('Actions for ', ''));
}

const waitForNames = (names) => waitFor(() => expect(listShownNames()).toEqual(names));

async function chooseAction(projectName, action) {
  await pressButton(`Actions for ${projectName}`);
  await pressControl('menuitem', action);
}

describe('creating a project', () => {
  it('opens its overview', async () => {
    await renderApp();

    await pressButton('Create project');
    await fillField('Name', 'Shop');
    await pressButton('Create project');

    expect(await screen.findByRole('button', { name: 'Add plan' })).toBeOnTheScreen();
  });

  it('lists it after a restart', async () => {
    const app = await renderApp();
    await pressButton('Create project');
    await fillField('Name', '  Shop ');
    await pressButton('Create project');
    await screen.findByRole('button', { name: 'Add plan' });

    await app.restart();

    await waitForNames(['Shop']);
  });

  it('requires a name', async () => {
    await renderApp();

    await pressButton('Create project');
    await fillField('Name', '   ');
    await pressButton('Create project');

    expect(await screen.findByRole('alert')).toHaveTextContent('Required');
  });

  it('asks before typed text is discarded', async () => {
    await renderApp();
    await pressButton('Create project');
    await fillField('Client', 'Acme');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Client')).toHaveDisplayValue('Acme');
  });

  it('keeps the typed text when the write fails', async () => {
    const app = await renderApp();
    await pressButton('Create project');
    await fillField('Name', 'Shop');
    await app.services.databaseSource.failWrites();

    await pressButton('Create project');
    await screen.findByText('Could not create the project');
    await pressButton('OK');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Shop');
  });
});

describe('the project list', () => {
  it('shows the client, the counts and the date', async () => {
    await renderApp({ projects: [SHOP] });

    expect(
      await screen.findByRole('button', { name: /^Shop, Acme, 1 plan, 2 cameras, 2 Mar/ }),
    ).toBeOnTheScreen();
  });

  it('updates the counts of a project that was edited', async () => {
    await renderApp({ projects: [SHOP] });
    await pressButton(/^Shop, Acme, 1 plan/);
    await chooseAction(SHOP.plans[0].plan.name, 'Delete');
    await pressButton('Delete');

    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: /^Shop, Acme, No plans yet/ }),
    ).toBeOnTheScreen();
  });

  it('starts with the most recently updated project', async () => {
    await renderApp({ projects: [DEPOT, SHOP] });

    await waitForNames(['Shop', 'Depot']);
  });

  it('keeps the chosen order after a restart', async () => {
    const app = await renderApp({ projects: [DEPOT, SHOP] });
    await pressButton('Sort');
    await pressControl('menuitem', 'Name');

    await app.restart();

    await waitForNames(['Depot', 'Shop']);
  });

  it('filters by client', async () => {
    await renderApp({ projects: [DEPOT, SHOP] });

    await fillField('Search name, client or site', 'acme');

    await waitForNames(['Shop']);
  });

  it('renames a project', async () => {
    await renderApp({ projects: [SHOP] });

    await chooseAction('Shop', 'Rename');
    await fillField('Name', 'Bakery');
    await pressButton('Rename');

    await waitForNames(['Bakery']);
  });

  it('offers the typed name again after a failed rename', async () => {
    const app = await renderApp({ projects: [SHOP] });
    await chooseAction('Shop', 'Rename');
    await fillField('Name', 'Bakery');
    await app.services.databaseSource.failWrites();

    await pressButton('Rename');
    await pressButton('OK');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Bakery');
  });

  it('duplicates a project with its cameras', async () => {
    await renderApp({ projects: [SHOP] });

    await chooseAction('Shop', 'Duplicate');

    expect(
      await screen.findByRole('button', { name: /^Shop \(copy\).*2 cameras/ }),
    ).toBeOnTheScreen();
  });

  it('names what a deletion would lose', async () => {
    await renderApp({ projects: [SHOP] });

    await chooseAction('Shop', 'Delete');

    expect(await screen.findByText(/1 plan and 2 cameras.*never been exported/)).toBeOnTheScreen();
  });

  it('deletes a project once confirmed', async () => {
    await renderApp({ projects: [DEPOT, SHOP] });

    await chooseAction('Shop', 'Delete');
    await pressButton('Delete');

    await waitForNames(['Depot']);
  });

  it('keeps a project whose deletion is cancelled', async () => {
    const app = await renderApp({ projects: [SHOP] });

    await chooseAction('Shop', 'Delete');
    await pressButton('Cancel');

    expect((await app.loadStoredProject()).project.name).toBe('Shop');
  });
});

it('keeps the typed name when a project for an incoming PDF cannot be created', async () => {
  const { services } = await renderApp();
  await act(() => services.incomingFiles.openFile({ name: 'Plan.pdf', bytes: strToU8('%PDF-') }));
  await pressButton('New project');
  await fillField('Name', 'Shop');
  await services.databaseSource.failWrites();

  await pressButton('Create project');
  await pressButton('OK');

  expect(await screen.findByDisplayValue('Shop')).toBeOnTheScreen();
});
