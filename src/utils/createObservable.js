/**
 * A value that notifies subscribers when it is replaced. Values are compared by
 * identity, so callers replace objects and arrays and never mutate them.
 */
export function createObservable(initialValue) {
  const listeners = new Set();
  let value = initialValue;

  return {
    getValue: () => value,

    setValue(nextValue) {
      if (Object.is(nextValue, value)) {
        return;
      }
      const previousValue = value;
      value = nextValue;
      [...listeners].forEach(listener => listener(value, previousValue));
    },

    /** Returns a function that removes `listener`. */
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
