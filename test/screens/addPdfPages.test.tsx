import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { LIMITS } from '../../src/core/model/limits';
import { findCanvas } from '../support/drivers/canvasDriver';
import { createPlanDocument } from '../support/data/factories';
import {
  choosePlanFile,
  createPlans,
  loadPlans,
  openAddPlan,
  PDF_FILE,
  waitForCalibration,
} from '../support/drivers/planScreens';
import { pressButton } from '../support/drivers/renderApp';

/** 4096 × 512 px when rendered, which keeps the tests quick. */
const PAGE_SIZE = { widthPt: 2880, heightPt: 360 };

const pressPage = async (name: string) =>
  fireEventAsync.press(await screen.findByRole('checkbox', { name }));

describe('a PDF with several pages', () => {
  async function openPages(options = {}) {
    const app = await openAddPlan(options);
    app.services.pdfRasterizer.pageSizes = [PAGE_SIZE, PAGE_SIZE, PAGE_SIZE];
    await choosePlanFile(app, PDF_FILE);
    return app;
  }

  it('becomes one plan per chosen page, in page order', async () => {
    const app = await openPages();

    await pressPage('Page 3');
    await pressPage('Page 1');
    await pressButton('Add 2 plans');
    await waitForCalibration();

    expect((await loadPlans(app)).map(({ plan }) => plan)).toMatchObject([
      { name: 'Page 1', pdfPage: 1, widthPx: 4096 },
      { name: 'Page 3', pdfPage: 3, widthPx: 4096 },
    ]);
  });

  it('numbers a page whose name another plan has', async () => {
    const app = await openPages({ plans: [createPlanDocument({ plan: { name: 'Page 1' } })] });

    await pressPage('Page 1');
    await pressPage('Page 2');
    await pressButton('Add 2 plans');
    await waitForCalibration();

    const names = (await loadPlans(app)).map(({ plan }) => plan.name);
    expect(names).toEqual(['Page 1', 'Page 1 (2)', 'Page 2']);
  });

  async function cropFirstOfTwoPages() {
    const app = await openPages();
    await pressPage('Page 1');
    await pressPage('Page 3');
    await pressButton('Crop first');
    await (await findCanvas()).drag({ x: 4096, y: 512 }, { x: 2048, y: 512 });
    return app;
  }

  async function addAndListPaperWidthsIn(app) {
    await pressButton('Add 2 plans');
    await waitForCalibration();
    return (await loadPlans(app)).map(({ plan }) => Math.round(plan.paperWidthM / 0.0254));
  }

  it('leaves the pages whole that were not cropped', async () => {
    const app = await cropFirstOfTwoPages();

    expect(await addAndListPaperWidthsIn(app)).toEqual([20, 40]);
  });

  it('crops each page by itself', async () => {
    const app = await cropFirstOfTwoPages();

    await pressButton('Next page');
    await screen.findByText('2 of 2 chosen');
    await (await findCanvas()).drag({ x: 4096, y: 512 }, { x: 3072, y: 512 });

    expect(await addAndListPaperWidthsIn(app)).toEqual([20, 30]);
  });

  it('crops all pages alike on request', async () => {
    const app = await cropFirstOfTwoPages();

    await pressButton('Use for all');

    expect(await addAndListPaperWidthsIn(app)).toEqual([20, 20]);
  });

  it('keeps the selection when the user comes back from cropping', async () => {
    await cropFirstOfTwoPages();

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('checkbox', { name: 'Page 3' })).toBeChecked();
  });

  it('is closed, and its thumbnails deleted, when the user goes back', async () => {
    const app = await openPages();
    await pressPage('Page 1');

    await pressButton('Back');

    await waitFor(() => expect(app.services.fileStore.listPaths()).toEqual([]));
    expect(app.services.pdfRasterizer.openDocumentCount).toBe(0);
  });

  it('adds no plan when cancelled midway', async () => {
    const app = await openPages();
    await pressButton('Select all');
    let resumeRendering;
    const pause = new Promise((resolve) => (resumeRendering = resolve));
    const renderPage = app.services.pdfRasterizer.renderPage.bind(app.services.pdfRasterizer);
    app.services.pdfRasterizer.renderPage = (...parameters) =>
      pause.then(() => renderPage(...parameters));

    await pressButton('Add 3 plans');
    await pressButton('Cancel');
    await act(async () => resumeRendering());

    await waitFor(() => expect(screen.queryByText('Adding 3 plans')).toBeNull());
    expect(await loadPlans(app)).toEqual([]);
  });

  it('refuses more pages than the project has room for', async () => {
    await openPages({ plans: createPlans(LIMITS.planCount - 2) });

    await pressButton('Select all');

    expect(screen.getByText(/room for 2 more plans/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add 3 plans' })).toBeDisabled();
  });
});
