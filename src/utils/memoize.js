const MAX_CACHE_SIZE = 20_000;

/** Caches the results of the pure function `computeValue(key)`. Callers must not mutate them. */
export function memoize(computeValue) {
  const valuesByKey = new Map();
  return function getValue(key) {
    let value = valuesByKey.get(key);
    if (value === undefined) {
      if (valuesByKey.size === MAX_CACHE_SIZE) {
        valuesByKey.clear();
      }
      value = computeValue(key);
      valuesByKey.set(key, value);
    }
    return value;
  };
}
