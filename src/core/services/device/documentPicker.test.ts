import { pick } from '@react-native-documents/picker';
import { disk } from '../../../../test/device/nativeFileSystem';
import { setPlatform } from '../../../../test/device/platform';
import { DeviceFileStore } from './DeviceFileStore';
import { createDocumentPicker } from './documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../../test/device/nativeFileSystem'));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { pdf: 'pdf', images: 'images', allFiles: 'allFiles' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
}));

const picker = createDocumentPicker(new DeviceFileStore());

it("moves iOS's copy to an ASCII path and keeps its name for display", async () => {
  disk.files.set('/app/tmp/Süd.pdf', Buffer.from('plan'));
  pick.mockResolvedValue([{ uri: 'file:///app/tmp/S%C3%BCd.pdf', name: 'Süd.pdf' }]);

  const { file } = await picker.pickDocument('plan');

  expect(file).toEqual({
    name: 'Süd.pdf',
    sizeBytes: 4,
    path: expect.stringMatching(/^[\w/.-]+$/),
  });
  expect(disk.files.has('/app/tmp/Süd.pdf')).toBe(false);
});

it("leaves the user's original in place on Android", async () => {
  setPlatform('android');
  disk.files.set('/storage/plan.pdf', Buffer.from('plan'));
  pick.mockResolvedValue([{ uri: 'file:///storage/plan.pdf', name: null }]);

  await picker.pickDocument('plan');

  expect(disk.files.has('/storage/plan.pdf')).toBe(true);
});

it('offers every file type for a backup', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  await picker.pickDocument('backup');

  expect(pick).toHaveBeenLastCalledWith({ mode: 'import', type: ['allFiles'] });
});

it('treats the cancellation error as a cancel', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await picker.pickDocument('plan')).toEqual({ status: 'cancelled' });
});

it('rejects when the picked file cannot be read', async () => {
  pick.mockResolvedValue([{ uri: 'file:///app/tmp/missing.pdf', name: 'missing.pdf' }]);

  await expect(picker.pickDocument('plan')).rejects.toThrow('ENOENT');
});

it('refuses a file above every limit before copying it', async () => {
  pick.mockResolvedValue([{ uri: 'content://videos/1', name: 'Site.mp4', size: 500_000_001 }]);

  const result = createDocumentPicker(new DeviceFileStore()).pickDocument('backup');

  await expect(result).rejects.toMatchObject({ userMessage: expect.stringContaining('500 MB') });
});
