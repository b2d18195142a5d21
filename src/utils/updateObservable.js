/** Merges `changes` into the object that `observable` holds, if any value differs. */
export function updateObservable(observable, changes) {
  const value = observable.getValue();
  if (Object.keys(changes).some(key => changes[key] !== value[key])) {
    observable.setValue({...value, ...changes});
  }
}
