import type { CableType, Settings } from '../../core/model/settings';

export const DEFAULT_CABLE_TYPE_NAME = 'Cat6';
export const FIBRE_CABLE_TYPE_NAME = 'Fibre';

const BUILT_IN_CABLE_TYPES: readonly CableType[] = [
  { name: 'Cat5e', medium: 'twistedPair' },
  { name: DEFAULT_CABLE_TYPE_NAME, medium: 'twistedPair' },
  { name: 'Cat6A', medium: 'twistedPair' },
  { name: 'Cat6 outdoor', medium: 'twistedPair' },
  { name: FIBRE_CABLE_TYPE_NAME, medium: 'fibre' },
  { name: 'Coax', medium: 'other' },
];

type CableTypeSettings = Pick<Settings, 'customCableTypes'>;

/** Names that differ only in letter case or whitespace have the same key. */
export function getCableTypeKey(name: string): string {
  return name.replace(/\s+/g, '').toLowerCase();
}

export function listCableTypes({ customCableTypes }: CableTypeSettings): CableType[] {
  return [...BUILT_IN_CABLE_TYPES, ...customCableTypes];
}

/** An unrecognized name is twisted pair, so that its runs get the length checks. */
export function inferMedium(name: string): CableType['medium'] {
  if (/fib(re|er)|optic|\bo[ms]\d\b/i.test(name)) return 'fibre';
  return /coax|\brg[- ]?\d/i.test(name) ? 'other' : 'twistedPair';
}

/**
 * Returns a lookup from a route's `cableType` to one object per type. A name that is not in the
 * pick list, as in a project from another device, keeps the first spelling that is looked up.
 */
export function createCableTypeResolver(settings: CableTypeSettings): (name: string) => CableType {
  const typesByKey = new Map(
    listCableTypes(settings).map((type) => [getCableTypeKey(type.name), type]),
  );
  return (name) => {
    const key = getCableTypeKey(name);
    const type = typesByKey.get(key) ?? { name: name.trim(), medium: inferMedium(name) };
    typesByKey.set(key, type);
    return type;
  };
}
