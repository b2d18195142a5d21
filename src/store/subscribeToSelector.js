/** Calls `listener(value, previousValue)` whenever the selected value changes. */
export function subscribeToSelector(store, selectValue, listener) {
  let value = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selectValue(store.getState());
    if (value !== previousValue) {
      listener(value, previousValue);
    }
  });
}
