import { readAngles } from './angleCell';

const FULL_HD = { resW: 1920, resH: 1080 };

/** "94-31 x 50-18 at 2.8-12", with lens options joined by " | ". */
function describeAngles(cell, imageSize = FULL_HD) {
  const formatRange = (first, last) => (first === last ? `${first}` : `${first}-${last}`);
  const options = readAngles(cell, imageSize).lensOptions.map(
    ({ horizontalDeg, verticalDeg, focalLengthMm }) =>
      formatRange(horizontalDeg.max, horizontalDeg.min) +
      (verticalDeg ? ` x ${formatRange(verticalDeg.max, verticalDeg.min)}` : '') +
      (focalLengthMm ? ` at ${formatRange(focalLengthMm.min, focalLengthMm.max)}` : ''),
  );
  return options.join(' | ');
}

describe('readAngles', () => {
  it.each([
    ['103', '103'],
    ['103,5°', '103.5'],
    ['1.035E+02', '103.5'],
    ['H: 103, V: 55', '103 x 55'],
    ['103h x 55v', '103 x 55'],
    ['103° × 55°', '103 x 55'],
    ['(H) 103; (V) 55; (D) 122', '103 x 55'],
    ['122 diagonal, 103 horizontal, 55 vertical', '103 x 55'],
    ['122 x 103 x 55 (diagonal x horizontal x vertical)', '103 x 55'],
    ['122 diagonal (H103 / V55)', '103 x 55'],
    ['H103±5, V55±5', '103 x 55'],
    ['103 H / 55 V; pan 355 / tilt -5 to 80', '103 x 55'],
    ['350 pan / 90 tilt; 103', '103'],
    ['103 (pan 355 / tilt 87)', '103'],
  ])('reads %s as one fixed lens', (cell, expected) => {
    expect(describeAngles(cell)).toBe(expected);
  });

  it.each([
    ['94-31', '94-31'],
    ['31 ~ 94', '94-31'],
    ['94 (wide) to 31 (tele)', '94-31'],
    ['H94-H31 / V50-V18', '94-31 x 50-18'],
    ['Wide: 94(H), 50(V), 110(D) / Tele: 31(H), 18(V), 36(D)', '94-31 x 50-18'],
    ['94 to 31 horizontal (2.8 to 12 mm)', '94-31 at 2.8-12'],
    ['62 (1x) to 4 (18x)', '62-4'],
  ])('reads %s as a varifocal range', (cell, expected) => {
    expect(describeAngles(cell)).toBe(expected);
  });

  it.each([
    ['103 / 84', '103 | 84'],
    ['103 (2.8mm)/84 (4mm) horizontal', '103 at 2.8 | 84 at 4'],
    ['103 / 54 (2.8 / 6 mm)', '103 at 2.8 | 54 at 6'],
    ['2.8 mm: H: 103, V: 55 4 mm: H: 84, V: 45', '103 x 55 at 2.8 | 84 x 45 at 4'],
    ['94-31 (2.8-12mm) / 42-15 (8-32mm)', '94-31 at 2.8-12 | 42-15 at 8-32'],
  ])('reads %s as several lenses', (cell, expected) => {
    expect(describeAngles(cell)).toBe(expected);
  });

  it.each(['103 / 55', '103 / 55 / 122', '103 (overview) / 60 (detail)'])(
    'takes only the first angle of the ambiguous %s',
    (cell) => {
      expect(describeAngles(cell)).toBe('103');
    },
  );

  it('takes the video mode that matches the resolution', () => {
    expect(describeAngles('78 H (4:3); 107 H (16:9)')).toBe('107');
  });

  it('takes the thermal channel for a thermal resolution', () => {
    expect(describeAngles('Visible 84; Thermal 25', { resW: 384, resH: 288 })).toBe('25');
  });

  it.each([
    ['130 diagonal', 'diagonalOnly'],
    ['59 V / 141 D', 'diagonalOnly'],
    ['Vertical: 55', 'verticalOnly'],
    ['25 (thermal)', 'otherChannel'],
    ['355 pan/140 tilt', 'unreadableAngle'],
    ['360 (pan/tilt)', 'unreadableAngle'],
    ['up to 360 total (4 movable modules)', 'unreadableAngle'],
  ])('refuses %s as %s', (cell, problem) => {
    expect(readAngles(cell, FULL_HD)).toEqual({ lensOptions: [], problem });
  });
});
