import { PdfPageImage } from '@dariyd/react-native-pdf-page-image';
import { disk } from '../../../../test/device/nativeFileSystem';
import { yieldToEventLoop } from '../timeSlicing';
import { DeviceFileStore } from './DeviceFileStore';
import { createPdfRasterizer } from './pdfRasterizer';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../../test/device/nativeFileSystem'));
jest.mock('@dariyd/react-native-pdf-page-image', () => ({
  PdfPageImage: { open: jest.fn(), generate: jest.fn(), close: jest.fn() },
}));

const PAGE_IMAGE = {
  uri: 'file:///app/tmp/1.jpg',
  width: 4096,
  height: 2894,
  pageWidth: 2384,
  pageHeight: 1684,
};
const fileStore = new DeviceFileStore();
const openPdf = () => createPdfRasterizer(fileStore).openPdf('temporary/picked');

beforeEach(() => {
  jest.clearAllMocks();
  disk.files.set('/app/tmp/1.jpg', Buffer.from('page'));
  PdfPageImage.open.mockResolvedValue({ pageCount: 2 });
  PdfPageImage.generate.mockResolvedValue(PAGE_IMAGE);
  PdfPageImage.close.mockImplementation(async () => disk.files.delete('/app/tmp/1.jpg'));
});

it('keeps a rendered page after the document is closed', async () => {
  const { document } = await openPdf();

  const image = await document.renderPage(0, 4096);
  await document.close();

  expect(await fileStore.getSizeBytes(image.path)).toBe(4);
});

it("renders a page twice from the library's one cached file", async () => {
  const { document } = await openPdf();
  await document.renderPage(0, 4096);

  expect(await document.renderPage(0, 4096)).toMatchObject({ widthPx: 4096, heightPx: 2894 });
});

it('knows the size of a rendered page without rendering it again', async () => {
  const { document } = await openPdf();
  await document.renderPage(0, 4096);

  expect(await document.getPageSize(0)).toEqual({ widthPt: 2384, heightPt: 1684 });
  expect(PdfPageImage.generate).toHaveBeenCalledTimes(1);
});

it('makes one native call at a time', async () => {
  const { document } = await openPdf();
  PdfPageImage.generate.mockReturnValue(new Promise(() => {}));

  document.renderPage(0, 256);
  document.renderPage(1, 256);
  await yieldToEventLoop();

  expect(PdfPageImage.generate).toHaveBeenCalledTimes(1);
});

it.each([
  ['password required or incorrect password', 'locked'],
  ['file not in PDF format or corrupted', 'corrupt'],
  ['Data is not a valid PDF', 'corrupt'],
])('reports the native error "%s" as %s', async (message, status) => {
  PdfPageImage.open.mockRejectedValue(new Error(message));

  expect(await openPdf()).toEqual({ status });
});

it('reports a document without pages as corrupt', async () => {
  PdfPageImage.open.mockResolvedValue({ pageCount: 0 });

  expect(await openPdf()).toEqual({ status: 'corrupt' });
});
