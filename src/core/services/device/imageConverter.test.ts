import ImageEditor from '@react-native-community/image-editor';
import { disk } from '../../../../test/device/nativeFileSystem';
import { createBlankImage } from '../../../../test/skia';
import { writeBytes } from '../fileBytes';
import { DeviceFileStore } from './DeviceFileStore';
import { createImageConverter } from './imageConverter';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../../test/device/nativeFileSystem'));
jest.mock('@react-native-community/image-editor', () => ({ cropImage: jest.fn() }));

async function convertImage(format: 'png' | 'jpeg', longestSidePx: number) {
  const fileStore = new DeviceFileStore();
  const bytes = await createBlankImage({ widthPx: 80, heightPx: 60, format });
  await writeBytes(fileStore, 'temporary/picked', bytes);
  disk.files.set('/app/cache/cropped', Buffer.from('image'));
  ImageEditor.cropImage.mockResolvedValue({ uri: 'file:///app/cache/cropped' });
  const path = await createImageConverter(fileStore).convertImage(
    'temporary/picked',
    longestSidePx,
  );
  return {
    sizeBytes: await fileStore.getSizeBytes(path),
    options: ImageEditor.cropImage.mock.lastCall[1],
  };
}

it('scales the whole image to the longest side', async () => {
  const { options } = await convertImage('jpeg', 40);

  expect(options).toMatchObject({
    size: { width: 80, height: 60 },
    displaySize: { width: 40, height: 30 },
  });
});

it('keeps a PNG as a PNG, because it can be transparent', async () => {
  expect((await convertImage('png', 40)).options.format).toBe('png');
});

it("resolves to the library's output", async () => {
  expect((await convertImage('jpeg', 40)).sizeBytes).toBe(5);
});
