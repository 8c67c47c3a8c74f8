// Writes the Inter subset that the PDF embeds, and the advance widths that text layout measures
// with. Run `npm run generate:fonts` after changing assets/fonts or CODE_POINT_RANGES.
import { readFile, writeFile } from 'node:fs/promises';
import { create as parseFont } from 'fontkit';
import subsetFont from 'subset-font';

const FONT_PATHS = {
  regular: 'assets/fonts/Inter-Regular.ttf',
  semibold: 'assets/fonts/Inter-SemiBold.ttf',
};

/** Latin, Greek, Cyrillic, punctuation and currency signs. Other scripts use the system's fonts. */
const CODE_POINT_RANGES = [
  [0x20, 0x7e],
  [0xa0, 0x17f],
  [0x218, 0x21b],
  [0x386, 0x3ce],
  [0x400, 0x45f],
  [0x490, 0x491],
  [0x2010, 0x2026],
  [0x202f, 0x2033],
  [0x20a9, 0x20bd],
  [0x2190, 0x2193],
];

function listCharacters([first, last]) {
  return Array.from({ length: last - first + 1 }, (_, index) => String.fromCharCode(first + index));
}

/** The widest advance of `character` in any of `fonts`, in hundredths of an em. */
function measureCharacter(fonts, character) {
  const features = /\d/.test(character) ? ['tnum'] : [];
  const widths = fonts.map(
    (font) => font.layout(character, features).advanceWidth / font.unitsPerEm,
  );
  return Math.ceil(100 * Math.max(...widths));
}

const text = CODE_POINT_RANGES.flatMap(listCharacters).join('');
const subsets = {};
const fonts = [];
for (const [weight, path] of Object.entries(FONT_PATHS)) {
  const bytes = await readFile(path);
  const subset = await subsetFont(bytes, text, {
    targetFormat: 'woff2',
    keepFeatures: ['kern', 'tnum'],
  });
  subsets[weight] = subset.toString('base64');
  fonts.push(parseFont(bytes));
}

const advanceWidths = CODE_POINT_RANGES.map((range) => ({
  firstCodePoint: range[0],
  widths: listCharacters(range).map((character) => measureCharacter(fonts, character)),
}));

await writeFile('src/features/report/html/interSubset.json', JSON.stringify(subsets));
await writeFile('src/features/drawing/interAdvanceWidths.json', JSON.stringify(advanceWidths));
