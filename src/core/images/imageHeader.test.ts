import fc from 'fast-check';
import { addExif, createImage } from '../../../test/testImages';
import { inspectImage } from './imageHeader';

describe.each(['jpeg', 'png', 'webp'])('a %s file', (format) => {
  const createFile = () =>
    createImage({ widthPx: 64, heightPx: 48, format }, (painter) =>
      painter.drawDot({ x: 20, y: 20 }, 'red'),
    );

  it('reports its format and size', async () => {
    expect(inspectImage(await createFile())).toEqual({
      format,
      widthPx: 64,
      heightPx: 48,
      isComplete: true,
    });
  });

  it('is never complete when it is cut short', async () => {
    const bytes = await createFile();
    fc.assert(
      fc.property(fc.nat(bytes.length - 1), (length) => {
        expect(inspectImage(bytes.subarray(0, length))?.isComplete).not.toBe(true);
      }),
    );
  });

  it('is inspected without an exception when any byte is changed', async () => {
    const bytes = await createFile();
    fc.assert(
      fc.property(fc.nat(bytes.length - 1), fc.nat(255), (index, value) => {
        const changedBytes = bytes.map((byte, byteIndex) => (byteIndex === index ? value : byte));

        expect(() => inspectImage(changedBytes)).not.toThrow();
      }),
    );
  });
});

it('accepts a motion photo, which has a video after the image', async () => {
  const bytes = Buffer.concat([await createImage({ format: 'jpeg' }), Buffer.alloc(5000, 7)]);

  expect(inspectImage(bytes).isComplete).toBe(true);
});

it('does not take an end marker in the metadata for the end of the image', async () => {
  const bytes = addExif(await createImage({ format: 'jpeg' }), { focalLength35Mm: 0xd9ff });

  expect(inspectImage(bytes.subarray(0, -100)).isComplete).toBe(false);
});

it('does not recognize text', () => {
  expect(inspectImage(Buffer.from('Ground floor, revision C'))).toBeUndefined();
});
