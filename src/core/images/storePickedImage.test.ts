import ExifReader from 'exifreader';
import { FakeFileStore } from '../../../test/support/services/FakeFileStore';
import { loadSkia } from '../../../test/support/services/skia';
import {
  addExif,
  createImage,
  createPngHeader,
  decodeImage,
  DOT_COLORS,
} from '../../../test/support/data/testImages';
import { createImageDataUri } from './imageDataUri';
import { DamagedImageError, OversizedImageError, UnsupportedImageError } from './imageErrors';
import { limitImageSize } from './imageLayout';
import { storePickedImage } from './storePickedImage';

const PICKED_PATH = 'temporary/picked';
const CONVERTED_PATH = 'temporary/converted';

async function createServices(bytes: Uint8Array) {
  const fileStore = new FakeFileStore();
  fileStore.files.set(PICKED_PATH, bytes);
  const convertImage = jest.fn(async () => {
    fileStore.files.set(CONVERTED_PATH, await createImage({ widthPx: 40, heightPx: 30 }));
    return CONVERTED_PATH;
  });
  const services = { fileStore, skia: await loadSkia(), imageConverter: { convertImage } };
  const storeImage = (longestSidePx = 4096) =>
    storePickedImage(services, { path: PICKED_PATH }, { longestSidePx });
  return { ...services, services, storeImage };
}

async function storeBytes(bytes: Uint8Array, longestSidePx?: number) {
  const { fileStore, storeImage } = await createServices(bytes);
  return fileStore.getBytes((await storeImage(longestSidePx)).path);
}

/** The boxes that declare a primary image of 4032 × 3024 px, with no pixel data. */
function createHeicHeader(): Uint8Array {
  const createBox = (type: string, ...parts: Buffer[]) => {
    const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type), ...parts]);
    box.writeUInt32BE(box.length);
    return box;
  };
  const size = createBox('ispe', Buffer.from('0000000000000fc000000bd0', 'hex'));
  const primaryItem = createBox('pitm', Buffer.from('000000000001', 'hex'));
  const association = createBox('ipma', Buffer.from('000000000000000100010101', 'hex'));
  const properties = createBox('iprp', createBox('ipco', size), association);
  const meta = createBox('meta', Buffer.alloc(4), primaryItem, properties);
  return Buffer.concat([createBox('ftyp', Buffer.from('heic\0\0\0\0mif1heic')), meta]);
}

it('limits 8000 × 6000 to 4096 × 3072', () => {
  expect(limitImageSize({ widthPx: 8000, heightPx: 6000 }, 4096)).toEqual({
    widthPx: 4096,
    heightPx: 3072,
  });
});

it.each(['jpeg', 'png', 'webp'])('does not enlarge a small %s', async (format) => {
  const stored = await storeBytes(await createImage({ widthPx: 80, heightPx: 60, format }));

  expect(await decodeImage(stored)).toMatchObject({ widthPx: 80, heightPx: 60 });
});

it('turns a photo upright by its EXIF orientation', async () => {
  const photo = await createImage({ widthPx: 200, heightPx: 100, format: 'jpeg' }, (painter) =>
    painter.drawDot({ x: 20, y: 20 }, 'red'),
  );

  const stored = await decodeImage(await storeBytes(addExif(photo, { orientation: 6 })));

  expect(stored.findDot(DOT_COLORS.red)).toEqual({
    x: expect.closeTo(80, 0),
    y: expect.closeTo(20, 0),
  });
});

it('removes the GPS position', async () => {
  const readTags = (bytes: Uint8Array) => ExifReader.load(Buffer.from(bytes), { expanded: true });
  const photo = addExif(await createImage({ format: 'jpeg' }));

  const stored = await storeBytes(photo);

  expect(readTags(photo).exif.GPSLatitudeRef).toBeDefined();
  expect(readTags(stored).exif).toBeUndefined();
});

it('flattens transparency on white', async () => {
  const stored = await storeBytes(await createImage({ background: 'transparent' }));

  expect((await decodeImage(stored)).getPixel(10, 10)).toEqual([255, 255, 255, 255]);
});

it('keeps a one-pixel line visible at an eighth of the size', async () => {
  const drawing = await createImage({ widthPx: 800, heightPx: 800 }, (painter) =>
    painter.drawLine({ x: 400.5, y: 0 }, { x: 400.5, y: 800 }, 1),
  );

  const stored = await decodeImage(await storeBytes(drawing, 100));

  expect(Math.min(stored.getPixel(49, 50)[0], stored.getPixel(50, 50)[0])).toBeLessThan(245);
});

it('leaves only the stored file', async () => {
  const { fileStore, storeImage } = await createServices(await createImage());

  const { path } = await storeImage();

  expect(fileStore.listPaths()).toEqual([path]);
});

it('passes HEIC through the platform decoder', async () => {
  const { fileStore, imageConverter, storeImage } = await createServices(createHeicHeader());

  const { path } = await storeImage();

  expect(imageConverter.convertImage).toHaveBeenCalledWith(PICKED_PATH, 4032);
  expect(fileStore.listPaths()).toEqual([path]);
});

it('lets the platform downsample an image of 48 megapixels', async () => {
  const { imageConverter, storeImage } = await createServices(await createPngHeader(8000, 6000));

  await storeImage();

  expect(imageConverter.convertImage).toHaveBeenCalledWith(PICKED_PATH, 5770);
});

it.each([
  ['text', async () => Buffer.from('not an image'), UnsupportedImageError],
  ['an empty file', async () => new Uint8Array(), UnsupportedImageError],
  [
    'a truncated JPEG',
    async () => (await createImage({ format: 'jpeg' })).slice(0, -500),
    DamagedImageError,
  ],
  ['an image over 100 megapixels', () => createPngHeader(10_001, 10_000), OversizedImageError],
])('refuses %s and leaves no file', async (_description, createBytes, errorClass) => {
  const { fileStore, storeImage } = await createServices(await createBytes());

  await expect(storeImage()).rejects.toThrow(errorClass);

  expect(fileStore.listPaths()).toEqual([]);
});

it('finds the end of a motion photo behind a long video', async () => {
  const bytes = Buffer.concat([await createImage({ format: 'jpeg' }), Buffer.alloc(700_000, 7)]);

  expect(await decodeImage(await storeBytes(bytes))).toMatchObject({ widthPx: 800 });
});

describe('createImageDataUri', () => {
  it('embeds a small image unchanged', async () => {
    const bytes = await createImage();
    const { services } = await createServices(bytes);

    const { dataUri } = await createImageDataUri(services, PICKED_PATH, 800);

    expect(dataUri).toBe(`data:image/png;base64,${Buffer.from(bytes).toString('base64')}`);
  });

  it('downscales a large image', async () => {
    const { services } = await createServices(await createImage());

    expect(await createImageDataUri(services, PICKED_PATH, 400)).toMatchObject({
      widthPx: 400,
      heightPx: 300,
    });
  });
});
