import type { Axis } from './cells/angleTokens';

interface FieldDefinition {
  readonly label: string;
  /** Tried in order against the headers, which are lower-case words separated by one space. */
  readonly patterns: readonly RegExp[];
}

const ANGLE = '(?:fov|aov|field of view|angle|blickwinkel|bildwinkel|sichtfeld)';
const DIAGONAL_HEADER = /\b(?:diag|dfov\b|d\b)/;
const VERTICAL_HEADER = /\b(?:verti[ck]|vert\b|vfov\b|v\b)/;

/** In display order. */
export const FIELDS = {
  name: {
    label: 'Model',
    patterns: [
      /^(?:camera |product )?modell?o?(?: name| number| no| nr)?$/,
      /^(?:camera |product |item )?name$/,
      /^(?:camera|product|item|article|artikel|sku|mpn|part)(?: number| no| code|nummer)?$/,
      /^(?:description|bezeichnung)$/,
    ],
  },
  brand: { label: 'Brand', patterns: [/^(?:brand|manufacturer|make|vendor|hersteller|marke)\b/] },
  type: {
    label: 'Camera type',
    patterns: [/^(?:camera )?(?:type?|form factor|style|housing|bauform)$/],
  },
  widthPx: {
    label: 'Width in pixels',
    patterns: [
      /^(?:res(?:olution)? (?:w|width|x)|(?:image|pixel) width|width (?:px|pixels)|horizontal (?:pixels|resolution))\b/,
    ],
  },
  heightPx: {
    label: 'Height in pixels',
    patterns: [
      /^(?:res(?:olution)? (?:h|height|y)|(?:image|pixel) height|height (?:px|pixels)|vertical (?:pixels|resolution))\b/,
    ],
  },
  megapixels: { label: 'Megapixels', patterns: [/\b(?:mega ?pixels?|mp|mpx)\b/] },
  resolution: {
    label: 'Resolution',
    patterns: [/resolution|aufl(?:ö|oe)sung/, /^(?:res|(?:effective )?pixels|image size)$/],
  },
  sensorWidth: {
    label: 'Sensor width in mm',
    patterns: [/^(?:sensor|imager) (?:width|w|breite)\b|^sensorbreite\b/],
  },
  sensor: {
    label: 'Sensor',
    patterns: [
      /sensor (?:size|format)|optical format/,
      /^(?!.*(?:height|höhe)).*(?:sensor|imager)/,
    ],
  },
  focalLength: {
    label: 'Focal length',
    patterns: [
      /focal|brennweite/,
      /^(?:lens|objektiv)(?: size| options?)?(?: mm)?$/,
      /^f mm$/,
      /^lens type$/,
    ],
  },
  verticalAngle: {
    label: 'Vertical angle',
    patterns: [
      new RegExp(`^(?!.*\\b(?:h|horizontal)\\b)(?=.*${ANGLE}).*${VERTICAL_HEADER.source}`),
    ],
  },
  angle: {
    label: 'Angle of view',
    patterns: [
      new RegExp(`^(?=.*${ANGLE})(?!.*\\b(?:pan|tilt)\\b).*\\b(?:hfov|h|horiz\\w*)\\b`),
      new RegExp(`^(?!.*\\b(?:pan|tilt|rotation|adjust\\w*|diag\\w*|dfov|d)\\b).*${ANGLE}`),
      /fov|field of view/,
    ],
  },
  power: {
    label: 'Power',
    patterns: [
      /consumption|\bwatt|leistung/,
      /^(?:max\w* )?(?:poe|power)\b.*\bw$/,
      /^(?:max\w* )?(?:poe )?power(?: draw)?$/,
    ],
  },
} as const satisfies Record<string, FieldDefinition>;

export type FieldName = keyof typeof FIELDS;
export const FIELD_NAMES = Object.keys(FIELDS) as FieldName[];

/** The column index of each field that the file has. */
export type ColumnMapping = Readonly<Partial<Record<FieldName, number>>>;

const MAX_HEADER_LENGTH = 60;

function normalizeHeader(header: string): string {
  return header
    .slice(0, MAX_HEADER_LENGTH)
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z0-9äöü]+/g, ' ')
    .trim();
}

/** Recognizes the usual column names. Each column gives at most one field. */
export function detectMapping(headers: readonly string[]): ColumnMapping {
  const unclaimedHeaders = headers.map(normalizeHeader);
  const mapping: Partial<Record<FieldName, number>> = {};
  for (const fieldName of FIELD_NAMES) {
    const columnIndex = FIELDS[fieldName].patterns
      .map((pattern) => unclaimedHeaders.findIndex((header) => pattern.test(header)))
      .find((index) => index !== -1);
    if (columnIndex === undefined) continue;
    mapping[fieldName] = columnIndex;
    unclaimedHeaders[columnIndex] = '';
  }
  return mapping;
}

/** The axis of an unlabelled angle in the column with `header`. */
export function getHeaderAxis(header: string): Axis {
  const text = normalizeHeader(header);
  if (/\b(?:h|hfov|horiz\w*)\b/.test(text)) return 'horizontal';
  if (DIAGONAL_HEADER.test(text)) return 'diagonal';
  return VERTICAL_HEADER.test(text) ? 'vertical' : 'horizontal';
}

/** Says which column to choose when `mapping` cannot make any row usable. */
export function describeMissingColumn(mapping: ColumnMapping): string | undefined {
  const hasFields = (...names: FieldName[]) => names.every((name) => mapping[name] !== undefined);
  if (!hasFields('name')) return 'Choose the column that holds the model name.';
  if (!hasFields('resolution') && !hasFields('megapixels') && !hasFields('widthPx', 'heightPx')) {
    return 'Choose the column that holds the resolution or the megapixels.';
  }
  const hasSensor = hasFields('sensor') || hasFields('sensorWidth');
  if (!hasFields('angle') && !(hasSensor && hasFields('focalLength'))) {
    return 'Choose the column that holds the angle of view, or those for sensor and focal length.';
  }
  return undefined;
}
