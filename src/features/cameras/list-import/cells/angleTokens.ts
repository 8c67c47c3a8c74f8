import { createRange, NUMBER, normalizeCell, type ValueRange } from './cellText';
import { distributeMillimetres, FOCAL_LENGTH } from './lensCell';

export type Axis = 'horizontal' | 'vertical' | 'diagonal';

/** What a datasheet can say about an angle. */
export interface AngleLabels {
  axis?: Axis;
  zoomEnd?: 'wide' | 'tele';
  channel?: 'thermal' | 'visible';
  focalLengthMm?: ValueRange;
  /** The video mode that the angle applies to. */
  aspectRatio?: number;
}

export interface AngleToken extends AngleLabels {
  /** Absent on a token that is a label. */
  angleDeg?: ValueRange;
  /** The punctuation since the previous angle. */
  separators: string;
  isFollowedByColon: boolean;
}

const SIGNED_RANGE = `[-+±]?${NUMBER}(?: ?- ?[-+]?${NUMBER})?`;
const AXIS_NOTE = ' ?\\(?(?:horizontal|vertical)\\)?';
const MOTION = '(?:pan|tilt|rotation|rotate|swivel)\\b';
const PART = '(?:lens|channel|sensor|imager|module|head|camera|gen)';
const TOTAL = '(?:total|coverage|combined|overall)\\b';

/** Numbers that are not angles of view. Each is replaced by an unknown word. */
const IRRELEVANT_NUMBERS = new RegExp(
  [
    // Ranges of movement: `355 pan`, `355 (pan/tilt)`, `pan 355`.
    `${SIGNED_RANGE}(?:${AXIS_NOTE})? ?(?:(?:fixed|manual|endless) )?${MOTION}(?!:| \\d{3})`,
    `${SIGNED_RANGE}(?:${AXIS_NOTE})? ?\\(${MOTION}[a-z/ -]*\\)`,
    `\\b${MOTION}(?: range)?:? ?${SIGNED_RANGE}(?:${AXIS_NOTE})?`,
    `${NUMBER}(?:${AXIS_NOTE})? ?\\(?${TOTAL}`,
    `(?:±|\\+/?-) ?${NUMBER}`,
    // Zoom factors and sensor counts.
    `${NUMBER}x(?! ?[\\dhv])|${NUMBER} x (?:optical|digital|zoom)|(?:^|[^\\d.])[2-8]x(?= ?\\d)`,
    // Part numbers. A letter that names an axis or a zoom end may touch its angle.
    `\\b(?!(?:[hvdwtx]|[hvd]?fov|[a-z]+al)\\d)[a-z]+\\d+\\b|\\b[a-z]{3,}-\\d{4,}|\\b\\d+f\\d?\\b|\\(-\\d+\\)`,
    `${NUMBER} ?(?:px?|mp|k|hz|um|µm|m|ft|%)(?![a-z])|\\b\\d{3,4} ?x ?\\d{4}\\b|\\b\\d{4} ?x ?\\d{3,4}\\b`,
    `\\d+- lens|\\b${PART} ?\\d ?(?=[:(,)])|[( ]\\d[ -](?:[a-z]{5,} )?${PART}`,
  ].join('|'),
  'g',
);

const TOKEN = new RegExp(
  `${FOCAL_LENGTH}|\\b(16|4|5|1|3) ?: ?(9|10|3|4|1|2)\\b|(${NUMBER})(?: ?- ?(${NUMBER})(?![\\d.]| ?mm))?|([a-z]+)|(\\S)`,
  'g',
);

const LABELS_BY_WORD = new Map<string, AngleLabels>(
  (
    [
      ['h hor horiz horizontal horizontally hfov haov', { axis: 'horizontal' }],
      ['v ver vert vertical vertically vertikal vfov vaov', { axis: 'vertical' }],
      ['d dia diag diagonal diagonally dfov', { axis: 'diagonal' }],
      ['w wide', { zoomEnd: 'wide' }],
      ['t tele telephoto', { zoomEnd: 'tele' }],
      ['thermal', { channel: 'thermal' }],
      ['visible visual optical', { channel: 'visible' }],
      ['or and with at approx fov lens option options optional', {}],
    ] as const
  ).flatMap(([words, labels]) => words.split(' ').map((word) => [word, labels] as const)),
);

export interface TokenizedAngles {
  /** The parts between semicolons. */
  readonly clauses: AngleToken[][];
  /** True when the cell says something that may distinguish its angles and that is not understood. */
  readonly hasUnknownWords: boolean;
}

export function tokenizeAngles(cell: string): TokenizedAngles {
  const text = distributeMillimetres(normalizeCell(cell).replace(IRRELEVANT_NUMBERS, ' other '))
    .replace(/: ?-/g, ':')
    // In `195 diagonal (H171 / V91)`, the parenthesis changes the side that labels are on.
    .replace(/\((?=[hvd]:? ?\d)/g, ';')
    .replace(/(\d[hv]|\bh)x(?=[\dv])/g, '$1 x ');
  let clause: AngleToken[] = [];
  const clauses = [clause];
  let separators = '';
  let hasUnknownWords = false;
  const addToken = (fields: Partial<AngleToken>) =>
    clause.push({ separators, isFollowedByColon: false, ...fields });

  for (const match of text.matchAll(TOKEN)) {
    const [, focal, lastFocal = focal, width, height, angle, lastAngle = angle, word, sign] = match;
    if (focal !== undefined) {
      addToken({ focalLengthMm: createRange(Number(focal), Number(lastFocal)) });
    } else if (width !== undefined) {
      addToken({ aspectRatio: Number(width) / Number(height) });
    } else if (angle !== undefined) {
      addToken({ angleDeg: createRange(Number(angle), Number(lastAngle)) });
      separators = '';
    } else if (word !== undefined && word !== 'x') {
      const labels = LABELS_BY_WORD.get(word);
      if (labels) addToken(labels);
      else hasUnknownWords = true;
    } else {
      separators += word ?? sign;
      const lastToken = clause[clause.length - 1];
      if (sign === ':' && lastToken) lastToken.isFollowedByColon = true;
      if (sign === ';') clauses.push((clause = []));
    }
  }
  return { clauses, hasUnknownWords };
}
