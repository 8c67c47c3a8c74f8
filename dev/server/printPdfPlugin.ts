import { json } from 'node:stream/consumers';
import type { Connect, Plugin } from 'vite';
import { z } from 'zod';
import { launchChromium } from './launchChromium.ts';

const POINTS_PER_INCH = 72;

const printJobSchema = z.object({
  html: z.string(),
  pageSize: z.object({ widthPt: z.number().positive(), heightPt: z.number().positive() }),
});

async function printPdf({ html, pageSize }: z.infer<typeof printJobSchema>): Promise<Buffer> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({
      width: `${pageSize.widthPt / POINTS_PER_INCH}in`,
      height: `${pageSize.heightPt / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

const handlePrintRequest: Connect.NextHandleFunction = async (request, response, next) => {
  if (request.method !== 'POST') return next();
  // Vite checks the Host header, but its CORS default admits every local port.
  if (request.headers.origin !== `http://${request.headers.host}`) {
    response.writeHead(403).end();
    return;
  }
  try {
    const pdf = await printPdf(printJobSchema.parse(await json(request)));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    next(error);
  }
};

/** Serves `POST /print-pdf`, which prints HTML with the local Chromium, for the preview only. */
export function createPrintPdfPlugin(): Plugin {
  const addRoute = (server: { middlewares: Connect.Server }) => {
    server.middlewares.use('/print-pdf', handlePrintRequest);
  };
  return { name: 'print-pdf', configureServer: addRoute, configurePreviewServer: addRoute };
}
