import { launchChromium } from '../../dev/server/launchChromium';
import { buildReportHtml } from '../../src/features/report/buildReportHtml';
import {
  createReportInput,
  LAYOUT_CASES,
  listPageTexts,
  selectSections,
} from '../support/data/reportFixtures';
import { readPdfPages } from './readPdf';

const MAX_PDF_SIZE_BYTES = 10_000_000;

let browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(() => browser.close());

async function openReport({ document, settings }) {
  const html = await buildReportHtml(await createReportInput(document, settings));
  const page = await browser.newPage();
  await page.setContent(html);
  await page.evaluate(() => window.document.fonts.ready);
  return { html, page };
}

/** Runs in the page. Describes each page that overflows or is blank, and each line that is too wide. */
function findLayoutFaults() {
  const tolerancePx = 1;
  return [...document.querySelectorAll('main')].flatMap((main, pageIndex) => {
    const limit = main.getBoundingClientRect();
    const isOutside = (element) => {
      const box = element.getBoundingClientRect();
      return box.bottom > limit.bottom + tolerancePx || box.right > limit.right + tolerancePx;
    };
    const isTooWide = (line) => line.scrollWidth > line.clientWidth + tolerancePx;
    return [
      ...(main.textContent.trim() === '' ? ['is blank'] : []),
      ...[...main.querySelectorAll('div, p, svg')]
        .filter(isOutside)
        .map(({ textContent }) => `overflows at "${textContent}"`),
      ...[...main.querySelectorAll('p')]
        .filter(isTooWide)
        .map(({ textContent }) => `is too narrow for "${textContent}"`),
    ].map((fault) => `Page ${pageIndex + 1} ${fault.slice(0, 80)}`);
  });
}

describe.each(Object.keys(LAYOUT_CASES))('the %s report', (caseName) => {
  it.each(['a4', 'letter'])('fits every page on %s paper', async (paperSize) => {
    const { document, settings } = LAYOUT_CASES[caseName]();
    const { page } = await openReport({ document, settings: { ...settings, paperSize } });

    expect(await page.evaluate(findLayoutFaults)).toEqual([]);
  });
});

it('fits long names above the first plan when the cover is off', async () => {
  const { document, settings } = LAYOUT_CASES.chinese();
  const { page } = await openReport({
    document: selectSections(document, ['plan', 'cameras']),
    settings,
  });

  expect(await page.evaluate(findLayoutFaults)).toEqual([]);
});

it('prints one sheet of paper per page', async () => {
  const { html, page } = await openReport(LAYOUT_CASES.shop());

  const pdfPages = await readPdfPages(await page.pdf({ preferCSSPageSize: true }));

  expect(pdfPages).toHaveLength(listPageTexts(html).length);
});

it('prints the warehouse, with every section, in under 10 MB', async () => {
  const { page } = await openReport(LAYOUT_CASES.warehouse());

  const pdf = await page.pdf({ preferCSSPageSize: true, printBackground: true });

  expect(pdf.length).toBeLessThan(MAX_PDF_SIZE_BYTES);
});
