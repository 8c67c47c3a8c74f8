import { readResolution } from './resolutionCell';

describe('readResolution', () => {
  it.each([
    [1, 1280, 720],
    [2, 1920, 1080],
    [3, 2304, 1296],
    [4, 2560, 1440],
    [5, 2592, 1944],
    [6, 3200, 1800],
    [8, 3840, 2160],
    [12, 4000, 3000],
    [9, 4000, 2250],
  ])('estimates %d MP as %d × %d', (megapixels, resW, resH) => {
    expect(readResolution(`${megapixels}MP`)).toEqual({ resW, resH, isEstimated: true });
  });

  it.each([
    '2688x1520',
    '4MP (2688 × 1520)',
    '2688 (H) x 1520 (V)',
    '2,688 x 1,520',
    '2 688 x 1 520',
    '4MP (2.688 × 1.520)',
    '2688.0x1520.0',
    '２６８８ｘ１５２０',
    '2688*1520 @ 25 fps',
  ])('reads the pixels of %s', (cell) => {
    expect(readResolution(cell)).toEqual({ resW: 2688, resH: 1520, isEstimated: false });
  });

  it('does not join a channel number to the width', () => {
    expect(readResolution('channel 2 640x480').resW).toBe(640);
  });

  it('prefers a named format to megapixels that agree with it', () => {
    expect(readResolution('2.1MP 1080p')).toEqual({ resW: 1920, resH: 1080, isEstimated: false });
  });

  it('takes the lowest resolution of a camera with two lenses', () => {
    expect(readResolution('8MP + 2MP').resW).toBe(1920);
  });

  it('reads nothing from TV lines', () => {
    expect(readResolution('650TVL')).toBeUndefined();
  });
});
