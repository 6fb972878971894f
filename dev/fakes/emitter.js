/** A listener list. As in every service, `subscribe` returns the unsubscribe function. */
export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      for (const listener of [...listeners]) listener(value);
    },
    hasListeners: () => listeners.size > 0,
  };
}
