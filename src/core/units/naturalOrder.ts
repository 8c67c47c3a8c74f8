const SORT_KEY_DIGIT_COUNT = 12;

/** Drops case and accents: "Müller" gives "muller". */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Pads each digit run, so that plain string order becomes natural order. */
function createSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}

function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Orders C2 before C10. `sortNaturally` is faster for a whole list. */
export function compareNaturally(first: string, second: string): number {
  return compareStrings(createSortKey(first), createSortKey(second));
}

export function sortNaturally<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({ item, key: createSortKey(getText(item)) }))
    .sort((first, second) => compareStrings(first.key, second.key))
    .map(({ item }) => item);
}
