import { disk, writeFile } from '../../../../test/device/nativeFileSystem';
import { setPlatform } from '../../../../test/device/platform';
import { DiskFullError } from '../fileStore';
import { DeviceFileStore } from './DeviceFileStore';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../../test/device/nativeFileSystem'));

const fileStore = new DeviceFileStore();

it.each([
  ['ios', 'images/a.jpg', '/app/Library/Sightcone/images/a.jpg'],
  ['android', 'images/a.jpg', '/app/files/images/a.jpg'],
  ['android', 'temporary/1/a.pdf', '/app/cache/temporary/1/a.pdf'],
] as const)('on %s writes %s to %s', async (platform, path, expectedPath) => {
  setPlatform(platform);

  await fileStore.writeBase64(path, btoa('plan'));

  expect([...disk.files.keys()]).toEqual([expectedPath]);
});

it('percent-encodes a file name in a URI', () => {
  expect(fileStore.getUri('temporary/Café 1.pdf')).toBe(
    'file:///app/cache/temporary/Caf%C3%A9%201.pdf',
  );
});

it('reads a range across appended chunks', async () => {
  await fileStore.appendBase64('temporary/a.zip', btoa('abc'));
  await fileStore.appendBase64('temporary/a.zip', btoa('def'));

  const base64 = await fileStore.readBase64('temporary/a.zip', { offset: 2, length: 3 });

  expect(atob(base64)).toBe('cde');
});

it('decodes the URI of an external file', async () => {
  disk.files.set('/app/tmp/Plan #1.pdf', Buffer.from('plan'));

  await fileStore.moveExternalFile('file:///app/tmp/Plan%20%231.pdf', 'temporary/a.pdf');

  expect([...disk.files.keys()]).toEqual(['/app/cache/temporary/a.pdf']);
});

it('gives no size for a missing file', async () => {
  expect(await fileStore.getSizeBytes('images/a.jpg')).toBeNull();
});

it('accepts the deletion of a missing file', async () => {
  await expect(fileStore.deletePath('images/a.jpg')).resolves.toBeUndefined();
});

it('lists nothing in a missing directory', async () => {
  expect(await fileStore.listFiles('images')).toEqual([]);
});

it('lists files by relative path, without subdirectories', async () => {
  await fileStore.writeBase64('images/a.jpg', '');
  await fileStore.writeBase64('images/nested/b.jpg', '');

  expect(await fileStore.listFiles('images')).toEqual(['images/a.jpg']);
});

it('recognizes the full disk that iOS reports as a missing file', async () => {
  disk.freeSpace = 0;

  await expect(fileStore.writeBase64('images/a.jpg', btoa('plan'))).rejects.toThrow(DiskFullError);
});

it("recognizes a full disk from Android's message", async () => {
  writeFile.mockRejectedValueOnce(new Error('write failed: ENOSPC (No space left on device)'));

  await expect(fileStore.writeBase64('images/a.jpg', btoa('plan'))).rejects.toThrow(DiskFullError);
});

it('does not report a missing source as a full disk', async () => {
  await expect(fileStore.copyFile('images/a.jpg', 'images/b.jpg')).rejects.toThrow('ENOENT');
});
