/** Caches every result of `compute` for as long as the returned function lives. */
export function memoizeByValues<Values extends (string | number)[], Result>(
  compute: (...values: Values) => Result,
): (...values: Values) => Result {
  const entriesByKey = new Map<string, { result: Result }>();
  return (...values) => {
    const key = values.join('\0');
    const entry = entriesByKey.get(key) ?? { result: compute(...values) };
    entriesByKey.set(key, entry);
    return entry.result;
  };
}
