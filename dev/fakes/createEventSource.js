/** One event of a fake adapter: the app calls `subscribe` and a test calls `emit`. */
export function createEventSource() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: value => [...listeners].forEach(listener => listener(value)),
  };
}
