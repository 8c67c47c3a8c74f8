import { fireEventAsync, screen } from '@testing-library/react-native';
import { anonymizeDocument } from '../support/data/anonymizeDocument';
import {
  createCamera,
  createPlanDocument,
  createProjectDocument,
  createRoute,
} from '../support/data/factories';
import { pressButton, renderApp } from '../support/drivers/renderApp';

it('acceptance check 11: an exported, deleted and imported project is identical', async () => {
  const camera = createCamera({ x: 120.5, bearingDeg: 45 });
  const route = createRoute({ cameraId: camera.id, verticalDropM: 5, slackPct: 10 });
  const document = createProjectDocument({
    plans: [createPlanDocument({ cameras: [camera], routes: [route] })],
  });
  const app = await renderApp({ projects: [document] });
  await pressButton(/^Corner shop/);
  await pressButton('Export');
  await screen.findByText(/^Last exported/);
  await pressButton('Project actions');
  await fireEventAsync.press(await screen.findByRole('menuitem', { name: 'Delete' }));
  await pressButton('Delete');
  await screen.findByText('No projects yet');

  app.services.documentPicker.enqueue(app.services.sharer.sharedFiles[0]);
  await pressButton('Import backup');

  expect(await screen.findByText('1 camera · 11.0 m cable')).toBeOnTheScreen();
  expect(anonymizeDocument(await app.loadStoredProject())).toEqual(anonymizeDocument(document));
});
