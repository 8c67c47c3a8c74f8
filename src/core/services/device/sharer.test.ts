import Share from 'react-native-share';
import { FakeFileStore } from '../../../../test/support/services/FakeFileStore';
import { createSharer } from './sharer';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const sharer = createSharer(new FakeFileStore());
const file = { path: 'temporary/Shop.pdf', mimeType: 'application/pdf' };

it('shares the file by its URI and type', async () => {
  Share.open.mockResolvedValue({ success: true, message: 'com.example.mail' });

  expect(await sharer.shareFile(file)).toBe('shared');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///app/temporary/Shop.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it('reports a dismissed sheet as cancelled', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true, message: 'CANCELED' });

  expect(await sharer.shareFile(file)).toBe('cancelled');
});

it('rejects when the sheet cannot open', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(sharer.shareFile(file)).rejects.toThrow('not_available');
});
