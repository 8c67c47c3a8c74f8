import { screen, waitFor } from '@testing-library/react-native';
import {
  createCamera,
  createPlanDocument,
  createProjectDocument,
  createRoute,
} from '../support/data/factories';
import { choosePlanAction } from '../support/drivers/planScreens';
import { fillField, pressButton, pressControl, renderApp } from '../support/drivers/renderApp';

const GROUND_FLOOR = createPlanDocument({
  plan: { name: 'Ground floor', order: 0 },
  cameras: [createCamera({ bitrateMbps: 4, hoursPerDay: 24, retentionDays: 30 })],
  routes: [createRoute()],
});
const YARD = createPlanDocument({
  plan: { id: 'plan-2', name: 'Yard', order: 1, pxPerMetre: undefined },
  cameras: [
    createCamera({ label: 'C02', bitrateMbps: undefined, hoursPerDay: 12, retentionDays: 30 }),
  ],
  routes: [createRoute()],
});

async function openOverview(project = {}) {
  const document = createProjectDocument({
    project: { name: 'Shop', ...project },
    plans: [GROUND_FLOOR, YARD],
  });
  const app = await renderApp({ projects: [document] });
  await pressButton(/^Shop/);
  await screen.findByRole('button', { name: 'Report' });
  return app;
}

const findButton = (name) => screen.findByRole('button', { name });

function waitForStored(app, select, expected) {
  return waitFor(async () => expect(select(await app.loadStoredProject())).toEqual(expected));
}

const listPlanNames = ({ plans }) => plans.map(({ plan }) => plan.name);

describe('totals', () => {
  it('marks the cable total as a minimum while a plan is not calibrated', async () => {
    await openOverview();

    expect(
      await findButton('Cable, at least, 5.0 m, 1 box · 1 cable not measured'),
    ).toBeOnTheScreen();
  });

  it('counts the cameras that the storage estimate excludes', async () => {
    await openOverview();

    expect(await findButton(/^Storage, 1,296 GB, 30 days · 1 .*excluded/)).toBeOnTheScreen();
  });

  it('shows the cable of each plan', async () => {
    await openOverview();

    expect(await findButton('Ground floor, 1 camera · 5.0 m cable')).toBeOnTheScreen();
  });
});

describe('plans', () => {
  it('renames a plan', async () => {
    const app = await openOverview();

    await choosePlanAction('Yard', 'Rename');
    await fillField('Name', 'Car park');
    await pressButton('Rename');

    await waitForStored(app, listPlanNames, ['Ground floor', 'Car park']);
  });

  it('reorders plans', async () => {
    const app = await openOverview();

    await choosePlanAction('Yard', 'Move up');

    await waitForStored(app, listPlanNames, ['Yard', 'Ground floor']);
  });

  it('deletes a plan once confirmed', async () => {
    const app = await openOverview();

    await choosePlanAction('Yard', 'Delete');
    await pressButton('Delete');

    await waitForStored(app, listPlanNames, ['Ground floor']);
  });

  it('keeps a plan whose deletion cannot be written', async () => {
    const app = await openOverview();
    await app.services.databaseSource.failWrites();

    await choosePlanAction('Yard', 'Delete');
    await pressButton('Delete');
    await pressButton('OK');

    expect(await findButton('Actions for Yard')).toBeOnTheScreen();
  });
});

describe('details', () => {
  it('stores private notes', async () => {
    const app = await openOverview();

    await pressButton(/Private notes/);
    await fillField('Private notes', 'Gate code 1234');
    await pressButton('Save');

    await waitForStored(app, ({ project }) => project.notes, 'Gate code 1234');
  });

  it('removes an emptied client', async () => {
    const app = await openOverview({ client: 'Acme' });

    await pressButton('Project actions');
    await pressControl('menuitem', 'Edit details');
    await fillField('Client', '');
    await pressButton('Save');

    await waitForStored(app, ({ project }) => project.client, undefined);
  });

  it('opens the copy after the project is duplicated', async () => {
    await openOverview();

    await pressButton('Project actions');
    await pressControl('menuitem', 'Duplicate');

    expect(await screen.findByRole('heading', { name: 'Shop (copy)' })).toBeOnTheScreen();
  });

  it('returns to the list after the project is deleted', async () => {
    await openOverview();

    await pressButton('Project actions');
    await pressControl('menuitem', 'Delete');
    await pressButton('Delete');

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });
});

describe('the export note', () => {
  it('shows the date of an export', async () => {
    await openOverview();

    await pressButton('Export');

    expect(await screen.findByText('Last exported: Today')).toBeOnTheScreen();
  });

  it('says that the project changed after its export', async () => {
    await openOverview({
      lastExportedAt: '2026-03-01T12:00:00.000Z',
      updatedAt: '2026-03-02T12:00:00.000Z',
    });

    expect(screen.getByText(/^Last exported: 1 Mar.*, changed since$/)).toBeOnTheScreen();
  });
});

describe('project defaults', () => {
  it('stores the target height', async () => {
    const app = await openOverview();

    await pressButton('Project defaults');
    await fillField('Target height', '1,2');

    await waitForStored(app, ({ project }) => project.targetHeightM, 1.2);
  });

  it.each(['Target height', 'Slack'])('asks before leaving while %s is invalid', async (label) => {
    await openOverview();
    await pressButton('Project defaults');
    await fillField(label, '150');

    await pressButton('Back');

    expect(await screen.findByText(/marked in red was not saved/)).toBeOnTheScreen();
  });

  it('stores only the edited cable default, so the others still follow Settings', async () => {
    const app = await openOverview();

    await pressButton('Project defaults');
    await fillField('Service loops', '2');

    await waitForStored(app, ({ project }) => project.cableDefaults, { serviceLoops: 2 });
  });

  it('applies a retention to existing cameras, and leaves their hours alone', async () => {
    const app = await openOverview();
    await pressButton('Project defaults');
    await fillField('Retention', '14');

    await pressButton('Apply to 2 existing cameras');
    await pressButton('Change');

    const listRecordings = ({ plans }) =>
      plans.map(({ cameras: [camera] }) => [camera.hoursPerDay, camera.retentionDays]);
    await waitForStored(app, listRecordings, [
      [24, 14],
      [12, 14],
    ]);
  });
});
