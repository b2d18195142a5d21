/**
 * Turns the presses and releases of every PTT source into `key(source)` and
 * `unkey()`. A source that is held has had its one chance to key: after a
 * time-out or a rejection it must be released first.
 */
export function createPttController({isKeyed, key, unkey}) {
  const heldSources = new Set();

  return {
    press(source) {
      if (heldSources.has(source)) {
        return;
      }
      heldSources.add(source);
      if (!isKeyed()) {
        key(source);
      }
    },

    release(source) {
      heldSources.delete(source);
      unkey();
    },

    toggle(source) {
      if (isKeyed()) {
        unkey();
      } else {
        key(source);
      }
    },
  };
}
