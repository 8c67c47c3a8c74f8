import { screen, waitFor } from '@testing-library/react-native';
import Papa from 'papaparse';
import {
  createCamera,
  createLine,
  createPlanDocument,
  createProjectDocument,
  createRoute,
} from '../support/data/factories';
import { pressButton, pressControl, renderApp } from '../support/drivers/renderApp';
import { listPageTexts } from '../support/data/reportFixtures';
import { loadSkia } from '../support/services/skia';

/** Seven runs of 80.1 m need three boxes, one more than their length alone. */
const CAMERAS = Array.from({ length: 7 }, (_, index) =>
  createCamera({
    label: `C0${index + 1}`,
    poeW: 6.5,
    bitrateMbps: 4,
    hoursPerDay: 24,
    retentionDays: 30,
  }),
);
const ROUTES = CAMERAS.map(({ id }) =>
  createRoute({ cameraId: id, points: createLine({ lengthPx: 3201 }) }),
);
const PROJECT = createProjectDocument({
  project: { name: 'Yard' },
  plans: [createPlanDocument({ cameras: CAMERAS, routes: ROUTES })],
  reportOptions: { includePrices: true },
  pricing: {
    taxPct: 20,
    customLines: [{ id: 'labour', description: 'Labour', quantity: 7.5, unitPriceCents: 4533 }],
  },
});

async function openOverview() {
  const app = await renderApp({ projects: [PROJECT], skia: await loadSkia() });
  await pressButton(/^Yard/);
  return app;
}

it('shows the totals on the overview', async () => {
  await openOverview();

  expect(await screen.findByLabelText(/560\.7 m.*3 boxes/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^PoE load, 45\.5 W/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/9,072 GB/)).toBeOnTheScreen();
});

it('shows the price total in Materials', async () => {
  await openOverview();

  await pressButton(/^Materials/);
  await pressControl('radio', 'Prices');

  expect((await screen.findAllByText('£407.98'))[0]).toBeOnTheScreen();
});

it('prints the same totals in the PDF', async () => {
  const { services } = await openOverview();

  await pressButton('Report');
  await pressButton('Generate PDF');
  await screen.findByText('Share');

  const text = listPageTexts(services.pdfPrinter.jobs[0].html).join(' ');
  expect(text).toMatch(/560\.7 m Cable 45\.5 W PoE load 9,072 GB Storage/);
  expect(text).toMatch(/Project total 560\.7 m .* 3 boxes .* Total £407\.98/);
});

it('exports the same totals as CSV', async () => {
  const { services } = await openOverview();

  await pressButton('Report');
  for (const kind of ['cameras', 'cables', 'materials']) await pressButton(`Export ${kind}`);
  await waitFor(() => expect(services.sharer.sharedFiles).toHaveLength(3));

  const [cameras, cables, materials] = services.sharer.sharedFiles.map(
    ({ bytes }) =>
      Papa.parse(Buffer.from(bytes).toString(), { header: true, skipEmptyLines: true }).data,
  );
  expect(cameras.at(-1)).toMatchObject({ 'PoE (W)': '45.5', 'Storage (GB)': '9072' });
  expect(cables.at(-1)['Total (m)']).toBe('560.7');
  expect(materials).toContainEqual(expect.objectContaining({ Quantity: '3', Unit: 'boxes' }));
  expect(materials.at(-1)['Amount (GBP)']).toBe('407.98');
});
