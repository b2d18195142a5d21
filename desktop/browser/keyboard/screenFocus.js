import {isInDialog} from './eventTargets';

const findActiveElement = selector =>
  document.querySelector(`${selector}:not([inert] *)`);

// Each screen has one top-level heading, which identifies it.
const getScreenHeading = () => findActiveElement('h1');

const isReachable = element =>
  element?.isConnected && element.matches('#root :not([inert] *)');

/**
 * While the keyboard is in use, a screen that opens focuses its Back button, and
 * one that closes returns focus to the control that opened it. Otherwise focus
 * would fall to the page, where the next Space transmits.
 */
export function enableScreenFocus() {
  const controlsByHeading = new WeakMap();
  let isKeyboardInUse = false;
  let previousHeading = null;

  function handleKeyDown({target}) {
    isKeyboardInUse = true;
    previousHeading = getScreenHeading();
    if (previousHeading && !isInDialog(target)) {
      controlsByHeading.set(previousHeading, target);
    }
  }

  function handlePointerDown() {
    isKeyboardInUse = false;
    controlsByHeading.delete(getScreenHeading());
  }

  function focusActiveScreen() {
    const heading = getScreenHeading();
    if (
      !isKeyboardInUse ||
      heading === previousHeading ||
      isReachable(document.activeElement)
    ) {
      return;
    }
    const savedControl = controlsByHeading.get(heading);
    const control = isReachable(savedControl)
      ? savedControl
      : findActiveElement('[aria-label="Back"]');
    control?.focus();
  }

  document.addEventListener('keydown', handleKeyDown, {capture: true});
  document.addEventListener('pointerdown', handlePointerDown, {capture: true});
  // The stack displays an uncovered screen only after it stops being inert.
  new MutationObserver(() => requestAnimationFrame(focusActiveScreen)).observe(
    document.body,
    {subtree: true, attributeFilter: ['inert']},
  );
}
