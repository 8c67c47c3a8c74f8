import { screen } from '@testing-library/react-native';
import {
  createCamera,
  createPlanDocument,
  createProjectDocument,
  createRoute,
} from '../support/data/factories';
import { pressButton, renderApp } from '../support/drivers/renderApp';
import { listPageTexts } from '../support/data/reportFixtures';
import { loadSkia } from '../support/services/skia';
import { createImage } from '../support/data/testImages';

it('acceptance check 10: the report has a branded cover, a plan with cones, both tables, the box count and the notes', async () => {
  const camera = createCamera({ x: 600, y: 700 });
  const project = createProjectDocument({
    project: { name: 'Shop' },
    plans: [
      createPlanDocument({ cameras: [camera], routes: [createRoute({ cameraId: camera.id })] }),
    ],
    reportOptions: { notes: 'Install before opening.' },
  });
  const logoBytes = await createImage({ widthPx: 60, heightPx: 20, format: 'png' });
  const app = await renderApp({
    projects: [project],
    settings: { companyName: 'Example Security', logoUri: 'images/logo.png' },
    files: { 'images/logo.png': logoBytes },
    skia: await loadSkia(),
  });

  await pressButton(/^Shop/);
  await pressButton('Report');
  await pressButton('Generate PDF');
  await screen.findByText('Share');

  const [{ html }] = app.services.pdfPrinter.jobs;
  const [coverHtml, planHtml] = html.split('<section class="page">').slice(1);
  const [coverText, ...otherTexts] = listPageTexts(html);
  const bodyText = otherTexts.join(' ');
  expect(coverText).toMatch(/^Example Security .* Shop/);
  expect(html).toContain(
    `href="data:image/png;base64,${Buffer.from(logoBytes).toString('base64')}"`,
  );
  expect(coverHtml).toContain('<use href="#image-0"');
  expect(planHtml).toMatch(/<path d="M[^"]+Z" fill="#2456E6" fill-opacity/);
  expect(bodyText).toMatch(/C01 4 mm .* 5\.5 m 11\.0 m 21\.9 m 54\.9 m 5\.0 m/);
  expect(bodyText).toMatch(/Cables .* C01 .* Project total 5\.0 m/);
  expect(bodyText).toMatch(/Bill of materials .* Cat6, 305 m box .* 1 box/);
  expect(bodyText).toContain('Notes Install before opening.');
});
