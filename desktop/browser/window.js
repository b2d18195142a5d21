import {createObservable} from '../../src/utils/createObservable';
import {addListener} from './addListener';
import {onFocusLost} from './focusLoss';
import {onShortcut, SHORTCUTS} from './keyboard/shortcuts';

function observeWindowEvents(eventNames, readValue) {
  const observable = createObservable(readValue());
  eventNames.forEach(eventName =>
    window.addEventListener(eventName, () => observable.setValue(readValue())),
  );
  return observable;
}

export const createConnectivity = () =>
  observeWindowEvents(['online', 'offline'], () => ({
    isOnline: navigator.onLine,
    networkType: navigator.onLine ? 'unknown' : 'none',
  }));

export const createAppState = () =>
  observeWindowEvents(['visibilitychange'], () =>
    document.hidden ? 'background' : 'active',
  );

export const desktopWindow = {
  onFocusLost,
  onClose: listener =>
    addListener(window, 'beforeunload', () => {
      // A value returned from this listener would make the browser ask before closing.
      listener();
    }),
  onShortcut,
  shortcuts: SHORTCUTS,
};
