import { NUMBER, normalizeCell, readBareNumber } from './cellText';

export interface Resolution {
  readonly resW: number;
  readonly resH: number;
  readonly isEstimated: boolean;
  /** The resolution of one sensor, when the cell counts several, as in `4x8MP`. */
  readonly perSensor?: Resolution;
}

type PixelSize = readonly [widthPx: number, heightPx: number];

const SIZES_BY_MEGAPIXELS = new Map<number, PixelSize>([
  [1, [1280, 720]],
  [2, [1920, 1080]],
  [3, [2304, 1296]],
  [4, [2560, 1440]],
  [5, [2592, 1944]],
  [6, [3200, 1800]],
  [8, [3840, 2160]],
  [12, [4000, 3000]],
]);

const NAMED_SIZES: readonly (readonly [RegExp, PixelSize])[] = [
  [/\b(?:4k|uhd|2160p)|^2160$/, [3840, 2160]],
  [/\b(?:w?qhd|1440p)|^1440$/, [2560, 1440]],
  [/\b(?:1080[pi]|full ?hd|fhd)|^1080$/, [1920, 1080]],
  [/\b960p/, [1280, 960]],
  [/\b720p|^720$/, [1280, 720]],
  [/\bsvga\b/, [800, 600]],
  [/\b(?:vga|480p)\b/, [640, 480]],
  [/\bqvga\b/, [320, 240]],
];

const MEGAPIXEL_UNIT = '(?:mp|megapixels?|mpx|mpix)\\b';
const MEGAPIXELS = new RegExp(`(${NUMBER})[ -]?${MEGAPIXEL_UNIT}`, 'g');
const SENSOR_ARRAY = new RegExp(
  `\\b([2-8]) ?x ?(${NUMBER}) ?${MEGAPIXEL_UNIT}|(${NUMBER}) ?mp ?x ?([2-8])\\b`,
);
const PIXEL_SIZE = /(\d{2,5}) ?(?:\(?h\)?|px)? ?x ?(\d{2,5})(?! ?mp|\d)/;
/** `2,688`, `2.688` or `2'688` anywhere; `2 688` only where no word can be what the 2 counts. */
const GROUPED_THOUSANDS = /(\b\d{1,2}(?=[,.'’])|(?:^|[(x] ?|mp )\d{1,2})[,.'’ ](\d{3})(?!\d)/g;
const ZERO_DECIMALS = /(\d{3})[.,]0+(?!\d)/g;
const MAX_BARE_MEGAPIXELS = 200;
/** A named format is exact when it is this close to the stated megapixels. Else the lower counts. */
const MEGAPIXEL_TOLERANCE = 0.15;

function estimateResolution(megapixels: number): Resolution {
  const widthPx = Math.round(Math.sqrt((megapixels * 1e6 * 16) / 9));
  const [resW, resH] = SIZES_BY_MEGAPIXELS.get(megapixels) ?? [
    widthPx,
    Math.round((widthPx * 9) / 16),
  ];
  return { resW, resH, isEstimated: true };
}

function readSensorArray(text: string): Resolution | undefined {
  const match = SENSOR_ARRAY.exec(text.replace('dual ', '2x'));
  if (!match) return undefined;
  const sensorCount = Number(match[1] ?? match[4]);
  const megapixels = Number(match[2] ?? match[3]);
  return {
    ...estimateResolution(sensorCount * megapixels),
    perSensor: estimateResolution(megapixels),
  };
}

/** Of a camera with several lenses, as in `8MP + 2MP`, the lowest is the safe one to plan with. */
function readMegapixels(text: string): number | undefined {
  const bareNumber = readBareNumber(text);
  if (bareNumber !== undefined) return bareNumber <= MAX_BARE_MEGAPIXELS ? bareNumber : undefined;
  const values = [...text.matchAll(MEGAPIXELS)].map((match) => Number(match[1]));
  return text.includes('+') && values.length > 0 ? Math.min(...values) : values[0];
}

/** Reads `2688x1520`, `4MP`, `1080p` and their combinations. A bare number is megapixels. */
export function readResolution(cell: string): Resolution | undefined {
  const text = normalizeCell(cell);
  const pixelSize = PIXEL_SIZE.exec(
    text.includes('x')
      ? text.replace(ZERO_DECIMALS, '$1').replace(GROUPED_THOUSANDS, '$1$2')
      : text,
  );
  if (pixelSize)
    return { resW: Number(pixelSize[1]), resH: Number(pixelSize[2]), isEstimated: false };

  const sensorArray = readSensorArray(text);
  if (sensorArray) return sensorArray;

  const megapixels = readMegapixels(text);
  const namedSize = NAMED_SIZES.find(([pattern]) => pattern.test(text))?.[1];
  if (namedSize) {
    const [resW, resH] = namedSize;
    const deviation = megapixels === undefined ? 0 : (resW * resH) / 1e6 / megapixels - 1;
    if (deviation <= MEGAPIXEL_TOLERANCE) {
      return { resW, resH, isEstimated: deviation < -MEGAPIXEL_TOLERANCE };
    }
  }
  return megapixels ? estimateResolution(megapixels) : undefined;
}
