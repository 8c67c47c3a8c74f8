import interAdvanceWidths from './interAdvanceWidths.json';

/** Estimates, in em, that are at least the average advance of the system fonts for each script. */
const FALLBACK_WIDTHS: readonly { first: number; last: number; widthEm: number }[] = [
  { first: 0x300, last: 0x36f, widthEm: 0 }, // Combining accents
  { first: 0x180, last: 0x58f, widthEm: 0.9 }, // Extended Latin, Greek and Cyrillic; Armenian
  { first: 0x590, last: 0x6ff, widthEm: 0.7 }, // Hebrew and Arabic
  { first: 0xe00, last: 0xeff, widthEm: 0.75 }, // Thai and Lao
  { first: 0x1e00, last: 0x1fff, widthEm: 0.8 }, // Vietnamese and polytonic Greek
  { first: 0x2e80, last: 0xd7ff, widthEm: 1.05 }, // Chinese, Japanese and Korean
  { first: 0xff00, last: 0xffef, widthEm: 1.05 }, // Full-width forms
];
const UNKNOWN_WIDTH_EM = 1.4;
/** Kerning widens some pairs, such as WW. */
const KERNING_ALLOWANCE = 1.03;
/** A word with its trailing spaces. Each Chinese or Japanese character, with its punctuation, is one. */
const WORD_PATTERN = /[\u2e80-\u9fff][、。，！？：；）」]* *|[^ \u2e80-\u9fff]+ *| +/g;

const interWidthsEm = new Map<string, number>(
  interAdvanceWidths.flatMap(({ firstCodePoint, widths }) =>
    widths.map((width, index): [string, number] => [
      String.fromCharCode(firstCodePoint + index),
      width / 100,
    ]),
  ),
);

function measureCharacterEm(character: string): number {
  const interWidthEm = interWidthsEm.get(character);
  if (interWidthEm !== undefined) return interWidthEm;
  const code = character.codePointAt(0) ?? 0;
  const range = FALLBACK_WIDTHS.find(({ first, last }) => code >= first && code <= last);
  return range?.widthEm ?? UNKNOWN_WIDTH_EM;
}

/** An upper estimate of the width of one line of Inter, regular or semibold, in `fontSize`'s unit. */
export function measureText(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) widthEm += measureCharacterEm(character);
  return widthEm * KERNING_ALLOWANCE * fontSize;
}

/**
 * Breaks `paragraph` between words, and inside a word that is wider than `maxWidth`. The lines keep
 * their trailing spaces, so joining them gives `paragraph` back.
 */
export function breakParagraph(paragraph: string, fontSize: number, maxWidth: number): string[] {
  if (measureText(paragraph, fontSize) <= maxWidth) return [paragraph];

  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  function appendText(text: string, visibleWidth: number) {
    if (line !== '' && lineWidth + visibleWidth > maxWidth) {
      lines.push(line);
      line = '';
      lineWidth = 0;
    }
    line += text;
    lineWidth += measureText(text, fontSize);
  }

  for (const word of paragraph.match(WORD_PATTERN) ?? []) {
    const wordWidth = measureText(word.trimEnd(), fontSize);
    appendText('', wordWidth);
    if (wordWidth <= maxWidth) appendText(word, wordWidth);
    else for (const character of word) appendText(character, measureText(character, fontSize));
  }
  return [...lines, line];
}

/** The lines of `text` within `maxWidth`, at least one. A line break in `text` starts a line. */
export function wrapText(text: string, fontSize: number, maxWidth: number): string[] {
  return text
    .split('\n')
    .flatMap((paragraph) => breakParagraph(paragraph, fontSize, maxWidth))
    .map((line) => line.trimEnd());
}
