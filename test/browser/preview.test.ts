import { withBrowserApp } from './BrowserApp';
import { readPdfPages } from './readPdf';

const PRINT_JOB = { html: '<p>Cable totals</p>', pageSize: { widthPt: 792, heightPt: 612 } };

function postPrintJob(origin: string) {
  return fetch(new URL('/print-pdf', process.env.PREVIEW_URL), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Origin: origin },
    body: JSON.stringify(PRINT_JOB),
  });
}

describe('the preview', () => {
  it('keeps sample projects after a reload', () =>
    withBrowserApp({ samples: 'shop' }, async (app) => {
      await app.reload();

      expect(await app.getByText('High Street shop').textContent()).toBe('High Street shop');
    }));

  it('prints HTML to a PDF of the requested page size', async () => {
    const response = await postPrintJob(new URL(process.env.PREVIEW_URL).origin);

    expect(readPdfPages(Buffer.from(await response.arrayBuffer()))).toMatchObject([
      { ...PRINT_JOB.pageSize, text: 'Cable totals' },
    ]);
  });

  it('refuses a print job from another origin', async () => {
    const response = await postPrintJob('http://localhost:3000');

    expect(response.status).toBe(403);
  });
});
