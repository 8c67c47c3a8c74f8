// Reads a PDF from stdin, and prints a JSON description of its pages.
import { buffer } from 'node:stream/consumers';
import { getDocument, OPS, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

async function describePage(page) {
  const { width, height } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const { fnArray, argsArray } = await page.getOperatorList();
  const text = items.map((item) => (item.hasEOL ? `${item.str} ` : item.str)).join('');
  return {
    widthPt: width,
    heightPt: height,
    text: text.replace(/\s+/g, ' '),
    largestImageWidthPx: Math.max(
      0,
      ...argsArray
        .filter((_, index) => fnArray[index] === OPS.paintImageXObject)
        .map(([, widthPx]) => widthPx),
    ),
    pathCount: fnArray.filter((operator) => operator === OPS.constructPath).length,
  };
}

const data = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocument({ data, verbosity: VerbosityLevel.ERRORS }).promise;
const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
  pages.push(await describePage(await pdf.getPage(pageNumber)));
}
console.log(JSON.stringify(pages));
