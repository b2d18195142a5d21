import {isInDialog, isTextEntry} from './eventTargets';

const SPACE_ACTIVATED_SELECTOR =
  '[role="tab"], [role="radio"], [role="switch"], [role="checkbox"]';
const GROUP_ITEM_SELECTOR = '[role="tab"], [role="radio"]';
const GROUP_SELECTOR = '[role="tablist"], [role="radiogroup"]';
const STEPS_BY_KEY = {ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1};

function moveFocusInGroup(item, step) {
  const items = [
    ...item.closest(GROUP_SELECTOR).querySelectorAll(GROUP_ITEM_SELECTOR),
  ];
  items.at((items.indexOf(item) + step) % items.length).focus();
}

function handleKeyDown(event) {
  const {key, target} = event;
  if (key === ' ' && target.matches(SPACE_ACTIVATED_SELECTOR)) {
    event.preventDefault();
    if (!event.repeat) {
      target.click();
    }
  } else if (
    key in STEPS_BY_KEY &&
    !event.altKey &&
    target.matches(GROUP_ITEM_SELECTOR)
  ) {
    event.preventDefault();
    moveFocusInGroup(target, STEPS_BY_KEY[key]);
  } else if (key === 'Enter' && event.repeat && !isTextEntry(target)) {
    // Each repeat would click again, and so toggle PTT.
    event.preventDefault();
    event.stopPropagation();
  } else if (key === 'Escape' && !isInDialog(target)) {
    // With no control focused, Space is PTT again.
    target.blur();
  }
}

/** Space must stay PTT after a click, not repeat the button that was clicked. */
function handleClick(event) {
  const isPointerClick = event.detail > 0;
  if (isPointerClick && !isInDialog(event.target)) {
    event.target.closest(`button, ${SPACE_ACTIVATED_SELECTOR}`)?.blur();
  }
}

/**
 * react-native-web adds `disabled` beside `aria-disabled`, which drops focus. A
 * locked PTT must stay focusable so that a screen reader can give its reason.
 */
function keepDisabledButtonsFocusable() {
  const observer = new MutationObserver(() =>
    document
      .querySelectorAll('button[disabled]')
      .forEach(button => button.removeAttribute('disabled')),
  );
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['disabled'],
  });
}

/** Adds the standard keys that react-native-web leaves out of ARIA widgets. */
export function enableKeyboardNavigation() {
  keepDisabledButtonsFocusable();
  document.addEventListener('keydown', handleKeyDown, {capture: true});
  document.addEventListener('click', handleClick, {capture: true});
}
