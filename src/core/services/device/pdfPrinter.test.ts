import { generatePDF } from 'react-native-html-to-pdf';
import { disk } from '../../../../test/device/nativeFileSystem';
import { DiskFullError } from '../fileStore';
import { DeviceFileStore } from './DeviceFileStore';
import { createPdfPrinter, PRINT_TIMEOUT_MS } from './pdfPrinter';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../../test/device/nativeFileSystem'));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const JOB = {
  html: '<p>Report</p>',
  pageSize: { widthPt: 841.89, heightPt: 595.28 },
  outputPath: 'temporary/1/Shop.pdf',
};
const createPrinter = () => createPdfPrinter(new DeviceFileStore());

beforeEach(() => {
  disk.files.set('/app/tmp/1.pdf', Buffer.from('%PDF'));
  generatePDF.mockReset().mockResolvedValue({ filePath: '/app/tmp/1.pdf' });
});
afterEach(() => jest.useRealTimers());

it('moves the PDF to the output path', async () => {
  await createPrinter().printPdf(JOB);

  expect([...disk.files.keys()]).toEqual(['/app/cache/temporary/1/Shop.pdf']);
});

it('prints without margins on a page of whole points', async () => {
  await createPrinter().printPdf(JOB);

  expect(generatePDF.mock.lastCall[0]).toMatchObject({ width: 842, height: 596, padding: 0 });
});

it('reports a full disk when iOS resolves without a file', async () => {
  disk.files.clear();
  disk.freeSpace = 0;

  await expect(createPrinter().printPdf(JOB)).rejects.toThrow(DiskFullError);
});

it('rejects an empty file', async () => {
  disk.files.set('/app/tmp/1.pdf', Buffer.of());

  await expect(createPrinter().printPdf(JOB)).rejects.toThrow('empty file');
});

it('starts the next job once a stalled one has timed out', async () => {
  jest.useFakeTimers();
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const printer = createPrinter();

  const results = Promise.allSettled([printer.printPdf(JOB), printer.printPdf(JOB)]);
  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);

  expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});
