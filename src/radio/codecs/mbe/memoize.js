/** Caches a function of one argument that has few possible values. */
export function memoize(computeValue) {
  const valuesByKey = new Map();
  return key => {
    if (!valuesByKey.has(key)) {
      valuesByKey.set(key, computeValue(key));
    }
    return valuesByKey.get(key);
  };
}
