import { execFileSync } from 'node:child_process';

export interface PdfPage {
  readonly widthPt: number;
  readonly heightPt: number;
  /** Whitespace is collapsed to single spaces. */
  readonly text: string;
  /** 0 on a page with no image. The pictures of the level guide are far smaller than a plan. */
  readonly largestImageWidthPx: number;
  readonly pathCount: number;
}

/** Runs in a child process, because Jest cannot load pdfjs, which is an ES module. */
export function readPdfPages(pdf: Uint8Array): PdfPage[] {
  const output = execFileSync(process.execPath, ['test/browser/printPdfPages.mjs'], {
    input: pdf,
    maxBuffer: Infinity,
  });
  return JSON.parse(output.toString());
}
