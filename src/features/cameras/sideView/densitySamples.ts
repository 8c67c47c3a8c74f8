/** An SVG path in millimetres: filled, or stroked when it has a `strokeWidthMm`. */
interface SampleShape {
  readonly path: string;
  readonly color: string;
  readonly strokeWidthMm?: number;
}

/** A life-size drawing. Its colours are those of the subject, in either theme. */
export interface DensitySample {
  readonly widthMm: number;
  readonly heightMm: number;
  readonly backgroundColor: string;
  readonly shapes: readonly SampleShape[];
}

function createEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

function createRoundedRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const [sideX, sideY] = [width - 2 * radius, height - 2 * radius];
  return (
    `M${x + radius} ${y}h${sideX}${arc} ${radius} ${radius}v${sideY}${arc} ${-radius} ${radius}` +
    `h${-sideX}${arc} ${-radius} ${-radius}v${-sideY}${arc} ${radius} ${-radius}Z`
  );
}

const SKIN = '#DDA57E';
const SKIN_SHADOW = '#BF835E';
const HAIR = '#35241C';

/** The face is 160 mm wide, the width that the DORI densities assume. */
export const FACE_SAMPLE: DensitySample = {
  widthMm: 320,
  heightMm: 320,
  backgroundColor: '#CBD7E6',
  shapes: [
    { path: 'M20 320C28 284 80 274 122 260h76c42 14 94 24 102 60Z', color: '#27496D' },
    { path: 'M122 210h76v54c-14 30-62 30-76 0Z', color: SKIN_SHADOW },
    { path: 'M122 256l38 36-24 20-28-48ZM198 256l-38 36 24 20 28-48Z', color: '#F3F5F8' },
    { path: createEllipse(79, 150, 11, 23) + createEllipse(241, 150, 11, 23), color: SKIN_SHADOW },
    {
      path: 'M80 120c0-104 160-104 160 0c0 34-2 62-14 86c-14 28-40 48-66 48s-52-20-66-48c-12-24-14-52-14-86Z',
      color: SKIN,
    },
    {
      path: 'M80 142C60 84 80 36 122 30c22-20 72-16 94 6c38 14 40 64 24 106c-6-12-6-38-18-56c-36 10-84 4-110-12c-20 16-20 48-32 68Z',
      color: HAIR,
    },
    { path: 'M106 121q18-12 38-4M214 121q-18-12-38-4', color: HAIR, strokeWidthMm: 7 },
    { path: 'M109 142q17-16 35 0q-17 12-35 0ZM211 142q-17-16-35 0q17 12 35 0Z', color: '#FFFFFF' },
    { path: createEllipse(127, 141, 7) + createEllipse(193, 141, 7), color: '#3F6B57' },
    { path: createEllipse(127, 141, 3.4) + createEllipse(193, 141, 3.4), color: '#10141B' },
    { path: 'M108 142q18-17 37 0M212 142q-18-17-37 0', color: HAIR, strokeWidthMm: 2.6 },
    {
      path: 'M153 144q-2 22-9 34q2 9 10 7q6 5 12 0q8 2 10-7',
      color: '#A56A48',
      strokeWidthMm: 3.2,
    },
    {
      path: 'M134 188q-12 10-12 22M186 188q12 10 12 22M150 234q10 4 20 0',
      color: SKIN_SHADOW,
      strokeWidthMm: 2,
    },
    { path: 'M132 208q18-10 28-5q10-5 28 5q-28 26-56 0Z', color: '#B5605A' },
    { path: 'M131 208q29 9 58 0', color: '#6E3230', strokeWidthMm: 2.6 },
    { path: createEllipse(207, 178, 2.6), color: '#6B4028' },
  ],
};

/** Characters 75 mm high on a 520 × 110 mm plate. They read "SC48 KRB". */
export const PLATE_SAMPLE: DensitySample = {
  widthMm: 640,
  heightMm: 320,
  backgroundColor: '#56657E',
  shapes: [
    { path: createRoundedRectangle(110, -40, 420, 128, 30), color: '#171D29' },
    { path: 'M130 16h380M130 40h380M140 64h360', color: '#8491A8', strokeWidthMm: 6 },
    { path: 'M0 0h84v36q-2 26-30 26H0ZM640 0h-84v36q2 26 30 26h54Z', color: '#E4ECF7' },
    { path: 'M0 286q320 24 640 0v34H0Z', color: '#171D29' },
    { path: createRoundedRectangle(55, 125, 530, 120, 14), color: '#171D29' },
    { path: createRoundedRectangle(60, 130, 520, 110, 10), color: '#FAFAF6' },
    { path: 'M70 130h32v110H70q-10 0-10-10v-90q0-10 10-10Z', color: '#1F4BB8' },
    {
      path: [
        'M160 162c-8-14-36-12-36 7c0 20 38 12 38 32c0 20-30 20-39 6',
        'M222 162c-10-15-38-12-38 12v22c0 24 28 27 38 12',
        'M274 217v-64l-30 46h40',
        'M324 183c-24 0-22-30 0-30s24 30 0 30c-26 0-26 34 0 34s26-34 0-34',
        'M394 153v64M430 153l-36 38M408 178l24 39',
        'M456 217v-64h18c24 0 24 34 0 34h-18M476 187l18 30',
        'M518 183h18c28 0 28 34 0 34h-18v-64h18c23 0 23 30 0 30',
      ].join(''),
      color: '#12151C',
      strokeWidthMm: 11,
    },
  ],
};
