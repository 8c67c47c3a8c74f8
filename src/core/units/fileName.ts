/** At four UTF-8 bytes a character, this stays under the 255 bytes that file systems allow. */
const MAX_STEM_CHARACTER_COUNT = 60;
/** Separators, characters that Windows forbids, URI delimiters, and control characters. */
// eslint-disable-next-line no-control-regex -- control characters are what this removes
const UNSAFE_CHARACTERS = /[/\\:*?"<>|%#\u0000-\u001f\u007f\u202a-\u202e]+/g;
const OUTER_PUNCTUATION = /^[\s.-]+|[\s.-]+$/g;

/** Keeps accents and drops separators: `Müller/Laden` gives `Müller-Laden.pdf`. */
export function createFileName(name: string, extension: string): string {
  const safeName = name.normalize('NFC').replace(UNSAFE_CHARACTERS, '-');
  const stem = Array.from(safeName)
    .slice(0, MAX_STEM_CHARACTER_COUNT)
    .join('')
    .replace(OUTER_PUNCTUATION, '');
  return `${stem || 'Sightcone'}.${extension}`;
}
