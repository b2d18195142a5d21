import {createObservable} from '../../src/utils/createObservable';

const createState = isOnline => ({
  isOnline,
  networkType: isOnline ? 'wifi' : 'none',
});

/** `platform.connectivity`, switched by `setOnline`. */
export function createFakeConnectivity({isOnline = true} = {}) {
  const connectivity = createObservable(createState(isOnline));
  return {
    ...connectivity,
    setOnline: nextIsOnline => connectivity.setValue(createState(nextIsOnline)),
  };
}
