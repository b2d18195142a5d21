/** Returns an ascending comparator. Each later function of `keyGetters` breaks ties. */
export function compareBy(...keyGetters) {
  return (first, second) => {
    for (const getKey of keyGetters) {
      const firstKey = getKey(first);
      const secondKey = getKey(second);
      if (firstKey !== secondKey) {
        return firstKey < secondKey ? -1 : 1;
      }
    }
    return 0;
  };
}
