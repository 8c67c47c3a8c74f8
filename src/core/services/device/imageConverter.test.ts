import ImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';
import { disk } from '../../../../test/device/nativeFileSystem';
import { createImage } from '../../../../test/support/data/testImages';
import { writeBytes } from '../fileBytes';
import { DeviceFileStore } from './DeviceFileStore';
import { createImageConverter } from './imageConverter';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../../test/device/nativeFileSystem'));
jest.mock('@react-native-community/image-editor', () => ({ cropImage: jest.fn() }));

const fileStore = new DeviceFileStore();

/** Converts an image that is stored as 80 × 60 px and shown as 60 × 80 px to a side of 40 px. */
async function convertPortraitImage(format: 'png' | 'jpeg' = 'jpeg') {
  const bytes = await createImage({ widthPx: 80, heightPx: 60, format });
  await writeBytes(fileStore, 'temporary/picked', bytes);
  return createImageConverter(fileStore).convertImage('temporary/picked', 40);
}

beforeEach(() => {
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 60, height: 80 });
  ImageEditor.cropImage.mockImplementation(async () => {
    disk.files.set('/app/cache/cropped', Buffer.from('image'));
    return { uri: 'file:///app/cache/cropped' };
  });
});

it('scales the whole upright image to the longest side', async () => {
  await convertPortraitImage();

  expect(ImageEditor.cropImage.mock.lastCall[1]).toMatchObject({
    size: { width: 60, height: 80 },
    displaySize: { width: 30, height: 40 },
  });
});

it('keeps a PNG as a PNG, because it can be transparent', async () => {
  await convertPortraitImage('png');

  expect(ImageEditor.cropImage.mock.lastCall[1].format).toBe('png');
});

it("resolves to the library's output", async () => {
  expect(atob(await fileStore.readBase64(await convertPortraitImage()))).toBe('image');
});

it('leaves only the original when decoding fails', async () => {
  ImageEditor.cropImage.mockRejectedValue(new Error('Could not create bitmap decoder'));

  await expect(convertPortraitImage()).rejects.toThrow('bitmap decoder');

  expect([...disk.files.keys()]).toEqual(['/app/cache/temporary/picked']);
});
