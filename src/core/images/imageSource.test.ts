import fc from 'fast-check';
import { FakeFileStore } from '../../../test/support/services/FakeFileStore';
import { addExif, createImage } from '../../../test/support/data/testImages';
import { UserFacingError } from '../model/userFacingError';
import { DamagedImageError, UnsupportedImageError } from './imageErrors';
import { openImageSource } from './imageSource';

function openImageBytes(bytes: Uint8Array) {
  const fileStore = new FakeFileStore();
  fileStore.files.set('temporary/image', bytes);
  return openImageSource(fileStore, 'temporary/image');
}

describe.each(['jpeg', 'png', 'webp'])('a %s file', (format) => {
  const createFile = () =>
    createImage({ widthPx: 64, heightPx: 48, format }, (painter) =>
      painter.drawDot({ x: 20, y: 20 }, 'red'),
    );

  it('reports its format and size', async () => {
    const source = await openImageBytes(await createFile());

    expect(source).toMatchObject({ format, widthPx: 64, heightPx: 48 });
  });

  it('is refused when it is truncated at any length', async () => {
    const bytes = await createFile();
    await fc.assert(
      fc.asyncProperty(fc.nat(bytes.length - 1), async (length) => {
        await expect(openImageBytes(bytes.subarray(0, length))).rejects.toThrow(UserFacingError);
      }),
    );
  });

  it('throws only a UserFacingError when any byte is changed', async () => {
    const bytes = await createFile();
    await fc.assert(
      fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (index, value) => {
        const changedBytes = bytes.map((byte, byteIndex) => (byteIndex === index ? value : byte));

        await openImageBytes(changedBytes).catch((error) =>
          expect(error).toBeInstanceOf(UserFacingError),
        );
      }),
    );
  });
});

it('accepts a motion photo, which has a video after the image', async () => {
  const bytes = Buffer.concat([await createImage({ format: 'jpeg' }), Buffer.alloc(5000, 7)]);

  expect(await openImageBytes(bytes)).toMatchObject({ format: 'jpeg' });
});

it('does not take an end marker in the metadata for the end of the image', async () => {
  const bytes = addExif(await createImage({ format: 'jpeg' }), { focalLength35Mm: 0xd9ff });

  await expect(openImageBytes(bytes.subarray(0, -100))).rejects.toThrow(DamagedImageError);
});

it('does not recognize text', async () => {
  const bytes = Buffer.from('Ground floor, revision C');

  await expect(openImageBytes(bytes)).rejects.toThrow(UnsupportedImageError);
});
