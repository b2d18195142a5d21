import {createObservable} from './createObservable';

/**
 * A read-only observable of `computeValue()`, recomputed when any of `sources`
 * notifies. It stays subscribed, so `sources` must not outlive it.
 */
export function deriveObservable(sources, computeValue) {
  const {getValue, setValue, subscribe} = createObservable(computeValue());
  sources.forEach(source => source.subscribe(() => setValue(computeValue())));
  return {getValue, subscribe};
}
