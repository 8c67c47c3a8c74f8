import { act, screen, waitFor } from '@testing-library/react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { createPdfPrinter, PRINT_TIMEOUT_MS } from '../../src/core/services/device/pdfPrinter';
import { SECTION_TEXTS } from '../../src/features/report/options/reportSections';
import { createCamera, createPlanDocument, createProjectDocument } from '../support/data/factories';
import { fillField, pressButton, pressControl, renderApp } from '../support/drivers/renderApp';
import { selectSections } from '../support/data/reportFixtures';
import { loadSkia } from '../support/services/skia';

jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(() => new Promise(() => {})),
}));

const PROJECT = createProjectDocument({
  project: { name: 'Müller/Laden' },
  plans: [createPlanDocument({ cameras: [createCamera()] })],
});

async function openReportPage(project = PROJECT) {
  const app = await renderApp({ projects: [project], skia: await loadSkia() });
  await pressButton(/^Müller/);
  await pressButton('Report');
  return app;
}

async function openPreview() {
  const app = await openReportPage();
  await pressButton('Generate PDF');
  await screen.findByText('Share');
  return app;
}

/** Runs the timer of `delayMs` now. Fake timers would also run every animation frame until then. */
function expireTimer(setTimeoutSpy, delayMs) {
  const { calls, results } = setTimeoutSpy.mock;
  const callIndex = calls.findIndex(([, callDelayMs]) => callDelayMs === delayMs);
  clearTimeout(results[callIndex].value);
  calls[callIndex][0]();
  setTimeoutSpy.mockRestore();
}

const loadOptions = async (app) => (await app.loadStoredProject()).reportOptions;

describe('options', () => {
  it('switches the sections with a preset', async () => {
    await openReportPage();

    await pressControl('radio', 'Installer');

    expect(screen.getByRole('switch', { name: SECTION_TEXTS.pullList.label })).toBeChecked();
  });

  it('stores the notes and the trimmed reference', async () => {
    const app = await openReportPage();

    await fillField('Reference', ' Q-17 ');
    await fillField('Report notes', 'Lift needed');

    await waitFor(async () =>
      expect(await loadOptions(app)).toMatchObject({ reference: 'Q-17', notes: 'Lift needed' }),
    );
  });

  it('disables Generate PDF when every section is off', async () => {
    await openReportPage(selectSections(PROJECT, ['cover']));

    await pressControl('switch', 'Cover');

    expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeDisabled();
  });

  it('prints on the chosen paper', async () => {
    const app = await openReportPage();

    await pressControl('radio', 'Letter');
    await screen.findByRole('radio', { name: 'Letter', checked: true });
    await pressButton('Generate PDF');

    await waitFor(() =>
      expect(app.services.pdfPrinter.jobs[0].pageSize).toEqual({ widthPt: 612, heightPt: 792 }),
    );
  });
});

describe('generation', () => {
  it('shows an error and keeps the notes when printing fails', async () => {
    const app = await openReportPage();
    app.services.pdfPrinter.error = new Error('timeout');
    await fillField('Report notes', 'Lift needed');

    await pressButton('Generate PDF');

    expect(await screen.findByText('The PDF could not be generated')).toBeOnTheScreen();
    expect((await loadOptions(app)).notes).toBe('Lift needed');
  });

  it('opens the preview when a retry succeeds', async () => {
    const app = await openReportPage();
    app.services.pdfPrinter.error = new Error('timeout');
    await pressButton('Generate PDF');
    await screen.findByText('The PDF could not be generated');
    app.services.pdfPrinter.error = undefined;

    await pressButton('Try again');

    expect(await screen.findByText('Share')).toBeOnTheScreen();
  });

  it('shows an error when the print view never answers', async () => {
    const app = await openReportPage();
    const devicePrinter = createPdfPrinter(app.services.fileStore);
    jest.spyOn(app.services.pdfPrinter, 'printPdf').mockImplementation(devicePrinter.printPdf);
    const setTimeoutSpy = jest.spyOn(global, 'setTimeout');
    await pressButton('Generate PDF');
    await waitFor(() => expect(generatePDF).toHaveBeenCalled());

    await act(async () => expireTimer(setTimeoutSpy, PRINT_TIMEOUT_MS));

    expect(await screen.findByText('The PDF could not be generated')).toBeOnTheScreen();
  });

  it('can be cancelled while the printer hangs', async () => {
    const app = await openReportPage();
    const printPdf = jest
      .spyOn(app.services.pdfPrinter, 'printPdf')
      .mockReturnValue(new Promise(() => {}));
    await pressButton('Generate PDF');
    await waitFor(() => expect(printPdf).toHaveBeenCalled());

    await pressButton('Cancel');

    await waitFor(() => expect(screen.queryByText('Generating PDF')).toBeNull());
  });
});

describe('preview', () => {
  it('shows the rendered pages', async () => {
    await openPreview();

    expect(await screen.findByTestId('report-page')).toBeOnTheScreen();
  });

  it('shares the PDF under the project name', async () => {
    const app = await openPreview();

    await pressButton('Share');

    await waitFor(() =>
      expect(app.services.sharer.sharedFiles).toMatchObject([
        { name: 'Müller-Laden.pdf', mimeType: 'application/pdf' },
      ]),
    );
  });

  it('still offers Share when the pages cannot be rendered', async () => {
    const app = await openReportPage();
    app.services.pdfRasterizer.status = 'corrupt';

    await pressButton('Generate PDF');

    expect(await screen.findByText('No preview')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  it('closes the PDF on leaving', async () => {
    const app = await openPreview();
    await screen.findByTestId('report-page');

    await pressButton('Back');

    await waitFor(() => expect(app.services.pdfRasterizer.openDocumentCount).toBe(0));
  });
});

describe('spreadsheets', () => {
  it('shares a CSV file named after the project and the list', async () => {
    const app = await openReportPage();

    await pressButton('Export cables');

    await waitFor(() =>
      expect(app.services.sharer.sharedFiles).toMatchObject([
        { name: 'Müller-Laden cables.csv', mimeType: 'text/csv' },
      ]),
    );
  });

  it('shows an error when sharing fails', async () => {
    const app = await openReportPage();
    app.services.sharer.reply = new Error('No activity found');

    await pressButton('Export cameras');

    expect(await screen.findByText('The spreadsheet could not be shared')).toBeOnTheScreen();
  });
});
