import { createEmitter } from "./emitter.js";

export function createFakeNetwork() {
  const emitter = createEmitter();
  let isOnline = true;
  return {
    subscribe: emitter.subscribe,

    isOnline: () => isOnline,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      emitter.emit(isOnline);
    },
  };
}
