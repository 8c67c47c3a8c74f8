import { readFileSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { choosePlanFile, enterKnownLength, openAddPlan } from '../support/drivers/planScreens';
import { fillField, pressButton } from '../support/drivers/renderApp';
import { findCanvas } from '../support/drivers/canvasDriver';
import { createImage } from '../support/data/testImages';

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

/** Replaces every network API with one that fails, as in flight mode. */
function disconnectNetwork() {
  const networkCall = jest.fn(() => {
    throw new Error('Network request failed');
  });
  for (const name of NETWORK_APIS) globalThis[name] = networkCall;
  return networkCall;
}

it('acceptance check 12: a survey goes from plan to PDF and backup with no network', async () => {
  const networkCall = disconnectNetwork();
  const app = await openAddPlan();
  const { sharedFiles } = app.services.sharer;

  await choosePlanFile(app, { name: 'Ground floor.png', bytes: await createImage() });
  await pressButton('Continue');
  await screen.findByRole('heading', { name: 'Calibrate scale' });
  await enterKnownLength({ x: 100, y: 100 }, { x: 500, y: 100 }, '10');
  await pressButton('Set scale');
  await pressButton('Camera');
  const canvas = await findCanvas();
  await canvas.tap({ x: 300, y: 300 });
  await pressButton('Details');
  await fillField('Focal length', '6');
  await pressButton('Close');
  await pressButton('Cable');
  await canvas.tap({ x: 300, y: 300 });
  await canvas.doubleTap({ x: 500, y: 300 });
  await pressButton('Add cable');
  await pressButton('Back');

  await pressButton('Report');
  await pressButton('Generate PDF');
  await pressButton('Share');
  await pressButton('Back');
  await pressButton('Back');

  await pressButton('Export');
  await waitFor(() => expect(sharedFiles).toHaveLength(2));
  await pressButton('Back');
  app.services.documentPicker.enqueue(sharedFiles[1]);
  await pressButton('Import');

  expect(await screen.findByText('Depot (copy)')).toBeOnTheScreen();
  expect(app.services.pdfPrinter.jobs[0].html).toContain('C01');
  expect(networkCall).not.toHaveBeenCalled();
});

it('acceptance check 12: the Android release manifest removes the INTERNET permission', () => {
  const manifest = readFileSync('android/app/src/release/AndroidManifest.xml', 'utf8');

  expect(manifest).toMatch(/"android\.permission\.INTERNET"\s+tools:node="remove"/);
});
