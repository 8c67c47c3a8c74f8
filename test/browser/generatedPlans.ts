import { PDFDocument, rgb } from 'pdf-lib';
import sharp from 'sharp';

/** Each plan shows a 16 × 16 m building in the middle of a 20 × 20 m site. */
const SITE_SIDE_M = 20;
/** At 1:100. */
const POINTS_PER_METRE = 72 / 2.54;

export const PDF_SCALE = { widthPx: 4096, pxPerMetre: 4096 / SITE_SIDE_M };
export const IMAGE_SCALE = { widthPx: 800, pxPerMetre: 800 / SITE_SIDE_M };

export async function createPdfPlan(name: string, pageCount = 1) {
  const pdf = await PDFDocument.create();
  const [pageSide, offset, side] = [SITE_SIDE_M, 2, 16].map((m) => m * POINTS_PER_METRE);
  for (let index = 0; index < pageCount; index += 1) {
    pdf.addPage([pageSide, pageSide]).drawRectangle({
      x: offset,
      y: offset,
      width: side,
      height: side,
      borderColor: rgb(0, 0, 0),
    });
  }
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save()) };
}

export async function createImagePlan() {
  const { widthPx } = IMAGE_SCALE;
  const svg = `<svg width="${widthPx}" height="${widthPx}" viewBox="0 0 ${SITE_SIDE_M} ${SITE_SIDE_M}">
    <rect x="2" y="2" width="16" height="16" fill="none" stroke="black" stroke-width="0.1" />
  </svg>`;
  const buffer = await sharp(Buffer.from(svg)).png().toBuffer();
  return { name: 'Ground floor.png', mimeType: 'image/png', buffer };
}
