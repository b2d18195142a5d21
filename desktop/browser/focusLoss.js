import {combineCleanups} from '../../src/utils/combineCleanups';
import {addListener} from './addListener';
import {isTextEntry} from './keyboard/eventTargets';

const needsContextMenu = ({target}) =>
  isTextEntry(target) || !window.getSelection().isCollapsed;

/** Leaves the browser's menu to text, so that a long touch on PTT does not open it. */
export function restrictContextMenu() {
  window.addEventListener('contextmenu', event => {
    if (!needsContextMenu(event)) {
      event.preventDefault();
    }
  });
}

/** Calls `listener` when another window or a context menu starts taking the key and button releases. */
export const onFocusLost = listener =>
  combineCleanups(
    addListener(window, 'blur', listener),
    addListener(window, 'contextmenu', event => {
      if (needsContextMenu(event)) {
        listener();
      }
    }),
  );
