import { FakeFileStore } from '../../../test/support/services/FakeFileStore';
import { isPdfFile } from './pdfSignature';

it.each([
  ['a PDF', '%PDF-1.7', true],
  ['a PDF after leading bytes', `${' '.repeat(1000)}%PDF-1.7`, true],
  ['a signature past the first 1024 bytes', `${' '.repeat(1024)}%PDF-1.7`, false],
  ['a zip file that stores a PDF', 'PK\x03\x04%PDF-1.7', false],
  ['an empty file', '', false],
])('classifies %s', async (_, content, expected) => {
  const fileStore = new FakeFileStore();
  fileStore.files.set('temporary/file', Buffer.from(content));

  expect(await isPdfFile(fileStore, 'temporary/file')).toBe(expected);
});
