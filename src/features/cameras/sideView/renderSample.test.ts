import { loadSkia } from '../../../../test/support/services/skia';
import { FACE_SAMPLE } from './densitySamples';
import { countSampleRows, renderSample } from './renderSample';

it('puts 40 pixel rows on the 320 mm face drawing at Recognition', () => {
  expect(countSampleRows(FACE_SAMPLE, 125)).toBe(40);
});

it('renders no more detail than rowCount allows', async () => {
  const skia = await loadSkia();

  const dataUri = renderSample(skia, FACE_SAMPLE, 8);

  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBase64(dataUri.split(',')[1]!))!;
  const colorCount = new Set(new Uint32Array(Uint8Array.from(image.readPixels()!).buffer)).size;
  expect(colorCount).toBeGreaterThan(8);
  expect(colorCount).toBeLessThanOrEqual(8 * 8);
});
