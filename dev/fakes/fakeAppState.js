import { createEmitter } from "./emitter.js";

export function createFakeAppState() {
  const emitter = createEmitter();
  let isActive = true;
  return {
    isActive: () => isActive,
    subscribe: emitter.subscribe,

    setActive(nextIsActive) {
      isActive = nextIsActive;
      emitter.emit(isActive);
    },
  };
}
