import {useSyncExternalStore} from 'react';

/** Returns the observable's value and renders again when it changes. */
export function useObservable(observable) {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
