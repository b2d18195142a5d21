/** Adds a DOM event listener and returns the function that removes it. */
export function addListener(target, eventName, listener, options) {
  target.addEventListener(eventName, listener, options);
  return () => target.removeEventListener(eventName, listener, options);
}
