import {addListener} from '../addListener';
import {isInDialog, isTextEntry} from './eventTargets';

const TAB_KEY_PATTERN = /^Digit([1-5])$/;
const ACTIONS_BY_KEY = {'/': 'focusSearch', '?': 'showShortcuts'};

export const SHORTCUTS = {
  Talk: 'Hold Space',
  'Switch tab': 'Alt + 1 to 5',
  Search: '/',
  'Next control': 'Tab',
  'Previous control': 'Shift + Tab',
  'Use a control': 'Enter or Space',
  'Close a sheet or leave a control': 'Esc',
  'Go back': 'Alt + ←',
  'Show this list': '?',
};

function parseShortcut(event) {
  if (event.ctrlKey || event.metaKey || isInDialog(event.target)) {
    return null;
  }
  const isTyping = isTextEntry(event.target);
  if (!event.altKey) {
    const action = ACTIONS_BY_KEY[event.key];
    return action && !isTyping ? {action} : null;
  }
  const digit = TAB_KEY_PATTERN.exec(event.code)?.[1];
  // On a Mac, Option with a digit types a symbol.
  if (digit && (!isTyping || event.key === digit)) {
    return {action: 'switchTab', tabIndex: Number(digit) - 1};
  }
  return event.key === 'ArrowLeft' && !isTyping ? {action: 'goBack'} : null;
}

export function onShortcut(listener) {
  const handleKeyDown = event => {
    const shortcut = parseShortcut(event);
    if (shortcut) {
      event.preventDefault();
      listener(shortcut);
    }
  };
  return addListener(window, 'keydown', handleKeyDown, {capture: true});
}
