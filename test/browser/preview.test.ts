import { withBrowserApp } from './BrowserApp';
import { readPdfPages } from './readPdf';

describe('the preview', () => {
  it('keeps sample projects after a reload', () =>
    withBrowserApp({ samples: 'shop' }, async (app) => {
      await app.reload();

      expect(await app.getByText('High Street shop').textContent()).toBe('High Street shop');
    }));

  it('prints HTML to a PDF of the requested page size', async () => {
    const job = { html: '<p>Cable totals</p>', pageSize: { widthPt: 792, heightPt: 612 } };

    const response = await fetch(new URL('/print-pdf', process.env.PREVIEW_URL), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(job),
    });

    expect(readPdfPages(Buffer.from(await response.arrayBuffer()))).toMatchObject([
      { ...job.pageSize, text: 'Cable totals' },
    ]);
  });
});
