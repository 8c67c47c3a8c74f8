import type { CameraSpecification } from '../../core/model/camera';
import { computeNominalMegapixels } from '../optics/cameraSummary';
import { getZoomRange } from '../optics/lens';

export interface SearchEntry<Item> {
  readonly item: Item;
  readonly searchText: string;
}

/** Makes "DS-2CD", "2,8 mm" and "4 MP" equal to "ds2cd", "2.8mm" and "4mp". */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/(\d),(?=\d)/g, '$1.')
    .replace(/(\d) (?=m[mp]\b)/g, '$1')
    .replace(/[-–,]/g, '');
}

const FORMAT_NAMES_BY_HEIGHT_PX: Partial<Record<number, string>> = { 1080: '1080p', 2160: '4k' };

/** `names` are the item's own texts; the model, resolution, lens and type are added as keywords. */
export function createSearchEntry<Item>(
  item: Item,
  names: string,
  specification: CameraSpecification,
): SearchEntry<Item> {
  const { model = '', cameraType = 'standard', lensType, fMm, resH } = specification;
  const range = getZoomRange(specification);
  const lens = range ? `${range.fMinMm}${range.fMaxMm}` : fMm;
  const type = cameraType === 'standard' ? '' : cameraType;
  const format = FORMAT_NAMES_BY_HEIGHT_PX[resH] ?? '';
  const keywords = `${computeNominalMegapixels(specification)}mp ${lens}mm ${lensType} ${type} ${format}`;
  const text = names.includes(model) ? names : `${names} ${model}`;
  return { item, searchText: ` ${normalizeText(text)} ${keywords}` };
}

/** A quantity matches from the start of a word, so that "2mp" does not find "12mp". */
const QUANTITY_PATTERN = /^[\d.]+m[mp]$/;

/** The items, in order, that contain every word of `query`. */
export function searchEntries<Item>(entries: readonly SearchEntry<Item>[], query: string): Item[] {
  // The longest word usually excludes the most entries, so it is tested first.
  const words = normalizeText(query)
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => (QUANTITY_PATTERN.test(word) ? ` ${word}` : word))
    .sort((first, second) => second.length - first.length);

  const items: Item[] = [];
  for (const { item, searchText } of entries) {
    let wordIndex = 0;
    while (wordIndex < words.length && searchText.includes(words[wordIndex]!)) wordIndex += 1;
    if (wordIndex === words.length) items.push(item);
  }
  return items;
}
